import BellOff from 'lucide-react-native/icons/bell-off';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector, useLocale, useRuntime } from '@/lib/state/hooks';
import { selectAreAlertsOff } from '@/lib/state/selectors';

export function AlertsOffBanner() {
  const { t } = useLocale();
  const { requestAlertPermission, services } = useRuntime();
  const areAlertsOff = useAppSelector(selectAreAlertsOff);
  const canPrompt = useAppSelector((state) => state.session.alertPermission === 'undetermined');
  if (!areAlertsOff) return null;

  const promptAction = { label: t('reminders.allowAlerts'), onPress: requestAlertPermission };
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: services.appHost.openSystemSettings,
  };
  return (
    <Notice
      icon={BellOff}
      tone="error"
      body={t('reminders.alertsOffBody')}
      actions={canPrompt ? [promptAction, settingsAction] : [settingsAction]}
    />
  );
}
