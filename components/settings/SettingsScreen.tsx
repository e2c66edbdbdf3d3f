import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BellRing from 'lucide-react-native/icons/bell-ring';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { openLocation } from '@/components/navigation';
import { ListCard } from '@/components/ui/Card';
import { Page, TabTitle } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { formatPlaceName } from '@/lib/i18n/format-place';
import { useAppSelector, useLocale, useSetting } from '@/lib/state/hooks';

import { FontSizeSetting } from './FontSizeSetting';
import { AlertTimeRow, HijriOffsetRow, LanguageRow, ThemeRow } from './PreferenceRows';
import { SettingRow } from './SettingRow';

export function SettingsScreen() {
  const locale = useLocale();
  const { t } = locale;
  const place = useSetting('place');
  const permission = useAppSelector((state) => state.session.alertPermission);

  return (
    <Page overlay="tabBar">
      <TabTitle title={t('tabs.settings')} />
      <Section title={t('settings.display')}>
        <ListCard>
          <FontSizeSetting />
          <LanguageRow />
          <ThemeRow />
        </ListCard>
      </Section>
      <Section title={t('settings.calendar')}>
        <ListCard>
          <SettingRow
            icon={MapPin}
            label={t('location.title')}
            value={formatPlaceName(locale, place)}
            onPress={openLocation}
          />
          <HijriOffsetRow />
          <SettingRow
            icon={LayoutGrid}
            label={t('widget.title')}
            onPress={() => router.navigate('/widget')}
          />
        </ListCard>
      </Section>
      <Section title={t('tabs.reminders')}>
        <ListCard>
          <AlertTimeRow />
          <SettingRow
            icon={BellRing}
            label={t('alertCheck.title')}
            value={permission ? t(`alertCheck.${permission}`) : undefined}
            onPress={() => router.navigate('/check-alerts')}
          />
          <SettingRow
            icon={Archive}
            label={t('backup.title')}
            onPress={() => router.navigate('/backup')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <SettingRow
          icon={ShieldCheck}
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ListCard>
    </Page>
  );
}
