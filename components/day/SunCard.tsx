import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View } from 'react-native';

import { openLocation } from '@/components/navigation';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SunTimes } from '@/lib/calendar/kaalam';
import { formatSunTime, type SunTimeField } from '@/lib/i18n/format-almanac';
import { formatZoneNote } from '@/lib/i18n/format-place';
import { joinSpokenPhrases } from '@/lib/i18n/locale';
import { useDeviceTime, useLocale, useSetting } from '@/lib/state/hooks';
import type { ColorName } from '@/lib/theme/tokens';

const FIELD_ICONS: Record<SunTimeField, { icon: LucideIcon; color: ColorName }> = {
  sunrise: { icon: Sunrise, color: 'festival' },
  sunset: { icon: Sunset, color: 'festival' },
  rahu: { icon: CircleSlash, color: 'holiday' },
  gulika: { icon: Hourglass, color: 'onSurfaceVariant' },
};

function SunTime({ field, value }: { field: SunTimeField; value: string }) {
  const { t } = useLocale();
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <Icon size={18} {...FIELD_ICONS[field]} />
        <Text variant="caption" color="onSurfaceVariant">
          {t(`almanac.${field}`)}
        </Text>
      </View>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

export function SunCard({ sunTimes }: { sunTimes: SunTimes | null }) {
  const locale = useLocale();
  const { t } = locale;
  const place = useSetting('place');
  const { timeZone: deviceTimeZone } = useDeviceTime();
  const zoneNote = sunTimes && formatZoneNote(locale, place, deviceTimeZone, sunTimes.sunrise);
  const formatField = (field: SunTimeField) =>
    formatSunTime(locale, sunTimes, field, place.timeZone);
  const spokenLabel = joinSpokenPhrases(
    `${t('almanac.sunrise')} ${formatField('sunrise')}`,
    `${t('almanac.sunset')} ${formatField('sunset')}`,
    t('day.changeLocation'),
  );

  return (
    <Card className="gap-2 px-3 pb-3 pt-2.5">
      <Touchable aria-label={spokenLabel} onPress={openLocation} className="justify-center">
        <Columns>
          <SunTime field="sunrise" value={formatField('sunrise')} />
          <SunTime field="sunset" value={formatField('sunset')} />
        </Columns>
      </Touchable>
      {sunTimes && (
        <Columns>
          <SunTime field="rahu" value={formatField('rahu')} />
          <SunTime field="gulika" value={formatField('gulika')} />
        </Columns>
      )}
      {zoneNote !== null && (
        <Text variant="caption" weight="medium" color="primary">
          {zoneNote}
        </Text>
      )}
    </Card>
  );
}
