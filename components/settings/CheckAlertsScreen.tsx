import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { formatAlertTime } from '@/lib/i18n/format-reminder';
import {
  useAppSelector,
  useDeviceTime,
  useLocale,
  useRuntime,
  useServices,
} from '@/lib/state/hooks';
import { selectNextAlertInstant, selectNextAlertedReminder } from '@/lib/state/selectors';

function NextAlertRow() {
  const locale = useLocale();
  const deviceTime = useDeviceTime();
  const reminder = useAppSelector(selectNextAlertedReminder);
  const firesAt = useAppSelector((state) => reminder && selectNextAlertInstant(state, reminder));
  const body =
    reminder && firesAt
      ? `${reminder.title}\n${formatAlertTime(locale, firesAt, deviceTime)}`
      : locale.t('alertCheck.noAlert');
  return <InfoRow icon={AlarmClock} title={locale.t('alertCheck.nextAlert')} body={body} />;
}

function TestAlertButton() {
  const { t } = useLocale();
  const { requestAlertPermission, services } = useRuntime();
  const [result, setResult] = useState<'testSent' | 'testDenied' | 'testFailed' | null>(null);

  async function sendTestAlert() {
    if ((await requestAlertPermission()) !== 'granted') return setResult('testDenied');
    await services.alertScheduler
      .presentAlert({ title: t('alert.testTitle'), body: t('alert.testBody') })
      .then(() => setResult('testSent'))
      .catch(() => setResult('testFailed'));
  }

  return (
    <>
      <Button icon={BellRing} label={t('alertCheck.sendTest')} onPress={sendTestAlert} />
      {result && (
        <Notice
          isAnnounced
          icon={result === 'testSent' ? CircleCheck : BellOff}
          tone={result === 'testSent' ? 'primary' : 'error'}
          body={t(`alertCheck.${result}`)}
        />
      )}
    </>
  );
}

export function CheckAlertsScreen() {
  const { t } = useLocale();
  const { appHost } = useServices();
  const permission = useAppSelector((state) => state.session.alertPermission) ?? 'undetermined';

  return (
    <StackScreen title={t('alertCheck.title')}>
      <ListCard>
        <InfoRow
          icon={permission === 'granted' ? CircleCheck : BellOff}
          tone={permission === 'granted' ? 'primary' : 'error'}
          title={t('alertCheck.permission')}
          body={t(`alertCheck.${permission}`)}
        />
        <NextAlertRow />
      </ListCard>
      <TestAlertButton />
      <ListCard>
        <InfoRow
          icon={BatteryWarning}
          tone="festival"
          title={t('alertCheck.adviceTitle')}
          body={t(Platform.OS === 'ios' ? 'alertCheck.iosAdvice' : 'alertCheck.androidAdvice')}
        />
      </ListCard>
      <Button
        variant="tinted"
        icon={Settings}
        label={t('common.openSystemSettings')}
        onPress={appHost.openSystemSettings}
      />
    </StackScreen>
  );
}
