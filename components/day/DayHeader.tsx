import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { openLocation } from '@/components/navigation';
import { DateBadge } from '@/components/ui/DateBadge';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { PagerArrows, type Paging } from '@/components/ui/SwipePager';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatLongDate, formatSpokenDate } from '@/lib/i18n/format-date';
import { formatPlaceName } from '@/lib/i18n/format-place';
import { joinSpokenPhrases } from '@/lib/i18n/locale';
import { useLocale, useSetting } from '@/lib/state/hooks';
import type { IsoDate } from '@/lib/time/iso-date';

export function DayHeader({ date, paging }: { date: IsoDate; paging: Paging }) {
  const locale = useLocale();
  const { t } = locale;
  const isSingleColumn = useIsSingleColumn();
  const placeName = formatPlaceName(locale, useSetting('place'));
  const spokenDate = formatSpokenDate(locale, date);

  return (
    <View className="-mr-2 flex-row items-center">
      <Touchable
        aria-label={joinSpokenPhrases(spokenDate, placeName, t('day.changeLocation'))}
        aria-live="polite"
        onPress={openLocation}
        className="flex-1 flex-row items-center gap-3"
      >
        {!isSingleColumn && <DateBadge date={date} heading="month" />}
        <View className="flex-1">
          <Text weight="semibold">{formatLongDate(locale, date)}</Text>
          <View className="flex-row items-center gap-1">
            <Icon icon={MapPin} color="onSurfaceVariant" size={14} />
            <FittedText variant="caption" color="onSurfaceVariant" reservedWidth={108}>
              {placeName}
            </FittedText>
          </View>
        </View>
      </Touchable>
      <PagerArrows previousLabel={t('day.previous')} nextLabel={t('day.next')} {...paging} />
    </View>
  );
}
