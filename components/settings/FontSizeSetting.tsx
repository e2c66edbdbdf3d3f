import Slider from '@react-native-community/slider';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getDayDetails } from '@/lib/calendar/day-details';
import { getIntervalName } from '@/lib/i18n/format-almanac';
import { formatMalayalamDay } from '@/lib/i18n/format-date';
import { joinPhrases } from '@/lib/i18n/locale';
import { FONT_SCALE_RANGE } from '@/lib/settings/settings';
import {
  useCalendar,
  useHomeDate,
  useLocale,
  useSetting,
  useSettingState,
} from '@/lib/state/hooks';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_SIZES, TOUCH_TARGET } from '@/lib/theme/tokens';
import { getFontMetrics, getTextScale } from '@/lib/theme/typography';

const { min, max, step } = FONT_SCALE_RANGE;

/** Removes the floating-point error of the native slider, which can exceed `max`. */
function roundToStep(fontScale: number): number {
  return Number(fontScale.toFixed(1));
}

function FontPreview({ fontScale }: { fontScale: number }) {
  const locale = useLocale();
  const calendar = useCalendar();
  const day = getDayDetails(calendar, useHomeDate(), useSetting('place'));
  const textScale = getTextScale(fontScale, useWindowDimensions().fontScale);

  return (
    <View className="rounded-field bg-surfaceVariant p-2">
      <Text align="center" style={getFontMetrics(FONT_SIZES.body * textScale)}>
        {joinPhrases(
          formatMalayalamDay(locale, day.malayalamDate),
          getIntervalName(locale, 'naal', day.naals[0]?.index),
        )}
      </Text>
    </View>
  );
}

export function FontSizeSetting() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [savedScale, saveScale] = useSettingState('fontScale');
  // During a drag only the preview changes, so that the slider does not move under the finger.
  const [draggedScale, setDraggedScale] = useState<number | null>(null);
  const fontScale = draggedScale ?? savedScale;

  function commitScale(value: number) {
    saveScale(roundToStep(value));
    setDraggedScale(null);
  }

  /** A screen reader or a keyboard changes the value without a drag. */
  function changeScale(value: number) {
    if (draggedScale === null) commitScale(value);
    else setDraggedScale(roundToStep(value));
  }

  return (
    <View className="py-3">
      <View className="flex-row items-center gap-3">
        <Icon icon={ALargeSmall} />
        <View className="flex-1">
          <Text weight="medium">{t('settings.fontSize')}</Text>
        </View>
        <View>
          <Text weight="bold">{`${Math.round(fontScale * 100)}%`}</Text>
        </View>
      </View>
      <View className="-mx-3.5 flex-row items-center">
        <IconButton
          icon={Minus}
          label={t('settings.smallerText')}
          onPress={fontScale > min ? () => commitScale(fontScale - step) : null}
        />
        <Slider
          accessibilityLabel={t('settings.fontSize')}
          value={savedScale}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onSlidingStart={() => setDraggedScale(savedScale)}
          onValueChange={changeScale}
          onSlidingComplete={commitScale}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.placeholder}
          thumbTintColor={colors.primary}
          style={{ flex: 1, height: TOUCH_TARGET }}
        />
        <IconButton
          icon={Plus}
          label={t('settings.largerText')}
          onPress={fontScale < max ? () => commitScale(fontScale + step) : null}
        />
      </View>
      <FontPreview fontScale={fontScale} />
    </View>
  );
}
