import { View } from 'react-native';

import { Backdrop } from '@/components/art/Backdrop';
import { useContentWidth } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/lib/state/hooks';
import { useTheme } from '@/lib/theme/theme-context';
import { HERO_COLORS, WIDGET_GRADIENTS } from '@/lib/theme/tokens';
import { getFittingFontSize } from '@/lib/theme/typography';
import {
  WIDGET_COLUMN_EM_WIDTH,
  WIDGET_DETAIL_FIELDS,
  getWidgetContent,
} from '@/lib/widget/content';

const MAX_WIDTH = 340;
const INSET = 12;

/** A picture of the wide widget with today's details, drawn with the app's own components. */
export function WidgetPicture() {
  const { scheme } = useTheme();
  const snapshot = useRuntime().buildSnapshot();
  const { day, labels, spokenLabel } = getWidgetContent(snapshot);
  const width = Math.min(useContentWidth() - 2 * INSET, MAX_WIDTH);
  const columnWidth = (width - 3 * INSET) / 2;
  const fontSize = columnWidth / WIDGET_COLUMN_EM_WIDTH;
  if (!day) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel}
      className="flex-row items-center gap-3 overflow-hidden rounded-panel p-3 pb-4"
      style={{ width }}
    >
      <Backdrop colors={WIDGET_GRADIENTS[scheme]} />
      <View className="flex-1">
        <Text weight="medium" maxFontSize={fontSize} style={{ color: HERO_COLORS.gold }}>
          {day.gregorianDate}
        </Text>
        <Text
          variant="display"
          weight="bold"
          maxFontSize={getFittingFontSize(day.malayalamDate, columnWidth)}
          style={{ color: HERO_COLORS.text }}
        >
          {day.malayalamDate}
        </Text>
        <Text weight="medium" maxFontSize={fontSize} style={{ color: HERO_COLORS.gold }}>
          {day.event}
        </Text>
      </View>
      <View className="flex-1">
        {WIDGET_DETAIL_FIELDS.map((field) => (
          <View key={field} className="flex-row justify-between">
            <Text maxFontSize={fontSize} style={{ color: HERO_COLORS.mutedText }}>
              {labels[field]}
            </Text>
            <Text weight="bold" maxFontSize={fontSize} style={{ color: HERO_COLORS.text }}>
              {day[field]}
            </Text>
          </View>
        ))}
      </View>
      <View
        className="absolute inset-x-0 bottom-0 h-[3px]"
        style={{ backgroundColor: HERO_COLORS.kasavu }}
      />
    </View>
  );
}
