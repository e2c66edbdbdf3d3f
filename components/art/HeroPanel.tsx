import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useContentWidth } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { getElement } from '@/lib/collections';
import { useTheme } from '@/lib/theme/theme-context';
import { HERO_COLORS, MONTH_PALETTES, PAGE_INSET } from '@/lib/theme/tokens';
import { getFittingFontSize } from '@/lib/theme/typography';

import { Backdrop } from './Backdrop';
import { MONTH_SCENES, SCENE_SIZE } from './scenes';

/** The panel's width, at a text scale of 1, below which the title moves above the scene. */
const SIDE_BY_SIDE_MIN_WIDTH = 280;

function Scenery({ meMonth, scale }: { meMonth: number; scale: number }) {
  const { sky, ground } = getElement(MONTH_PALETTES, meMonth - 1);
  const { width, height, groundHeight } = SCENE_SIZE;
  return (
    <View aria-hidden className="absolute inset-0 items-end justify-end">
      <Backdrop colors={sky} />
      <View
        className="absolute inset-x-0 bottom-0"
        style={{ height: groundHeight * scale, backgroundColor: ground }}
      />
      <View>
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
          {getElement(MONTH_SCENES, meMonth - 1)}
        </Svg>
      </View>
    </View>
  );
}

/** The gold border of a Kerala sari: a thin stripe above a wide one. */
function KasavuBorder({ meMonth }: { meMonth: number }) {
  const { ground } = getElement(MONTH_PALETTES, meMonth - 1);
  return (
    <View className="pb-1 pt-px" style={{ backgroundColor: HERO_COLORS.kasavu }}>
      <View className="h-0.5" style={{ backgroundColor: ground }} />
    </View>
  );
}

function HeroPill({ label }: { label: string }) {
  return (
    <View
      className="max-w-full self-start rounded-panel border px-2.5 pt-0.5"
      style={{ backgroundColor: HERO_COLORS.pill, borderColor: HERO_COLORS.pillOutline }}
    >
      <Text variant="caption" weight="semibold" style={{ color: HERO_COLORS.text }}>
        {label}
      </Text>
    </View>
  );
}

interface HeroPanelProps {
  meMonth: number;
  eyebrow: string;
  title: string;
  lines: string[];
  pill?: string;
}

export function HeroPanel({ meMonth, eyebrow, title, lines, pill }: HeroPanelProps) {
  const panelWidth = useContentWidth();
  const isLargeText = panelWidth / useTheme().textScale < SIDE_BY_SIDE_MIN_WIDTH;
  const sceneWidth = Math.min(panelWidth * (isLargeText ? 0.34 : 0.39), SCENE_SIZE.width);
  const scale = sceneWidth / SCENE_SIZE.width;
  const columnWidth = panelWidth - PAGE_INSET - sceneWidth;
  const titleWidth = isLargeText ? panelWidth - 2 * PAGE_INSET : columnWidth;
  const pillElement = pill !== undefined && <HeroPill label={pill} />;

  return (
    <View testID="hero" className="overflow-hidden rounded-panel">
      <View className="px-page pt-3" style={{ minHeight: SCENE_SIZE.height * scale }}>
        <Scenery meMonth={meMonth} scale={scale} />
        <View style={{ width: titleWidth }}>
          <Text variant="caption" weight="semibold" style={{ color: HERO_COLORS.gold }}>
            {eyebrow}
          </Text>
          <View className="min-h-[59px] justify-center">
            <Text
              role="heading"
              variant="display"
              weight="bold"
              maxFontSize={getFittingFontSize(title, titleWidth)}
              style={{ color: HERO_COLORS.text }}
            >
              {title}
            </Text>
          </View>
          {isLargeText && pillElement}
        </View>
        <View
          className={isLargeText ? 'justify-center pb-7 pt-2' : 'pb-2.5'}
          style={{ width: columnWidth, minHeight: isLargeText ? SCENE_SIZE.height * scale : 0 }}
        >
          {lines.map((line, index) => (
            <Text key={index} variant="caption" style={{ color: HERO_COLORS.mutedText }}>
              {line}
            </Text>
          ))}
          {/* The row is kept on a day without a pill, so that a swipe does not resize the hero. */}
          {!isLargeText && <View className="min-h-[30px] pt-1.5">{pillElement}</View>}
        </View>
      </View>
      <KasavuBorder meMonth={meMonth} />
    </View>
  );
}
