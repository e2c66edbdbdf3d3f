import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Languages from 'lucide-react-native/icons/languages';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { buildOptions } from '@/components/ui/option';
import { PickerSheet } from '@/components/ui/Select';
import { useSheet } from '@/components/ui/Sheet';
import { TimePicker } from '@/components/ui/TimeField';
import { getHijriDate } from '@/lib/calendar/day-details';
import { listIntegers } from '@/lib/collections';
import { formatEraDate } from '@/lib/i18n/format-date';
import { formatTimeOfDay } from '@/lib/i18n/format-time';
import { LANGUAGES, LANGUAGE_NAMES } from '@/lib/i18n/language';
import { MAX_HIJRI_OFFSET, THEME_PREFERENCES } from '@/lib/settings/settings';
import { useCalendar, useLocale, useSettingState, useToday } from '@/lib/state/hooks';

import { ChoiceSettingRow, SettingRow } from './SettingRow';

export function LanguageRow() {
  const { t } = useLocale();
  const [language, setLanguage] = useSettingState('labelLanguage');
  return (
    <ChoiceSettingRow
      icon={Languages}
      label={t('settings.language')}
      value={language}
      options={buildOptions(LANGUAGES, (option) => LANGUAGE_NAMES[option])}
      onChange={setLanguage}
    />
  );
}

export function ThemeRow() {
  const { t } = useLocale();
  const [theme, setTheme] = useSettingState('theme');
  const options = buildOptions(THEME_PREFERENCES, (option) => t(`theme.${option}`));
  return (
    <ChoiceSettingRow
      icon={SunMoon}
      label={t('settings.theme')}
      value={theme}
      options={options}
      onChange={setTheme}
    />
  );
}

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function HijriOffsetRow() {
  const locale = useLocale();
  const { t } = locale;
  const calendar = useCalendar();
  const today = useToday();
  const [hijriOffset, setHijriOffset] = useSettingState('hijriOffset');

  const options = listIntegers(-MAX_HIJRI_OFFSET, MAX_HIJRI_OFFSET).map((offset) => ({
    value: offset,
    label: t('settings.hijriOffsetValue', {
      offset: formatSigned(offset),
      count: Math.abs(offset),
    }),
    description: t('settings.hijriPreview', {
      date: formatEraDate(locale, 'hijriMonths', getHijriDate(calendar, today, offset)),
    }),
  }));

  return (
    <ChoiceSettingRow
      icon={MoonStar}
      label={t('settings.hijriOffset')}
      value={hijriOffset}
      options={options}
      onChange={setHijriOffset}
    />
  );
}

export function AlertTimeRow() {
  const locale = useLocale();
  const sheet = useSheet();
  const [time, setTime] = useSettingState('defaultAlertTime');
  const label = locale.t('settings.defaultAlertTime');
  return (
    <>
      <SettingRow
        icon={AlarmClock}
        label={label}
        value={formatTimeOfDay(locale, time)}
        onPress={sheet.open}
      />
      <PickerSheet title={label} {...sheet.control}>
        <TimePicker time={time} onChange={setTime} />
      </PickerSheet>
    </>
  );
}
