// The library calls these components as plain functions, so they cannot use hooks.
'use no memo';

import { FlexWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import {
  FONT_FAMILIES,
  HERO_COLORS,
  RADII,
  WIDGET_GRADIENTS,
  type ColorScheme,
} from '@/lib/theme/tokens';
import { getFittingFontSize } from '@/lib/theme/typography';
import {
  WIDGET_COLUMN_EM_WIDTH,
  WIDGET_DETAIL_FIELDS,
  type WidgetContent,
} from '@/lib/widget/content';
import { WIDGET_URL } from '@/lib/widget/identity';
import type { WidgetDay } from '@/lib/widget/snapshot';

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

const PADDING = 10;
const WIDE_MIN_WIDTH = 260;
const MAX_FONT_SIZE = 16;
/** The height of each layout's text, in em. */
const EM_HEIGHTS = { compact: 10.5, wide: 7.5 };
const PANEL_STYLE = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: RADII.panel,
} as const;

interface LineProps {
  text: string;
  fontSize: number;
  color?: keyof typeof HERO_COLORS;
  isBold?: boolean;
  maxLines?: number;
}

function Line({ text, fontSize, color = 'text', isBold = false, maxLines = 1 }: LineProps) {
  const fontFamily = isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium;
  // The size is fitted to the widget's bounds, so the phone's font scale would clip the text.
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: HERO_COLORS[color], fontFamily, fontSize }}
    />
  );
}

function DayLayout({ day, labels, size }: WidgetContent & { day: WidgetDay; size: WidgetSize }) {
  const isWide = size.width >= WIDE_MIN_WIDTH;
  const columnWidth = isWide ? (size.width - 3 * PADDING) / 2 : size.width - 2 * PADDING;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    columnWidth / WIDGET_COLUMN_EM_WIDTH,
    (size.height - 2 * PADDING) / (isWide ? EM_HEIGHTS.wide : EM_HEIGHTS.compact),
  );
  const titleSize = Math.min(2 * fontSize, getFittingFontSize(day.malayalamDate, columnWidth));
  const fields = WIDGET_DETAIL_FIELDS.filter((field) => isWide || field !== 'rahu');

  return (
    <FlexWidget
      style={{
        flexDirection: isWide ? 'row' : 'column',
        alignItems: 'center',
        flexGap: isWide ? PADDING : 0,
      }}
    >
      <FlexWidget style={{ width: columnWidth }}>
        <Line text={day.gregorianDate} fontSize={fontSize * 0.9} color="gold" />
        <Line text={day.malayalamDate} fontSize={titleSize} isBold />
        {isWide && day.event !== '' && (
          <Line text={day.event} fontSize={fontSize} color="gold" maxLines={2} />
        )}
      </FlexWidget>
      <FlexWidget style={{ width: columnWidth }}>
        {fields.map((field) => (
          <FlexWidget
            key={field}
            style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
          >
            <Line text={labels[field]} fontSize={fontSize} color="mutedText" />
            <Line text={day[field]} fontSize={fontSize} isBold />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  content: WidgetContent;
  size: WidgetSize;
  scheme: ColorScheme;
}

function AndroidWidget({ content, size, scheme }: AndroidWidgetProps) {
  const [from, to] = WIDGET_GRADIENTS[scheme];
  return (
    <FlexWidget
      accessibilityLabel={content.spokenLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      // A gradient replaces a view's border, so the kasavu edge is this view's background.
      style={{ ...PANEL_STYLE, backgroundColor: HERO_COLORS.kasavu, paddingBottom: 3 }}
    >
      <FlexWidget
        style={{
          ...PANEL_STYLE,
          alignItems: 'center',
          justifyContent: 'center',
          backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
        }}
      >
        {content.day ? (
          <DayLayout {...content} day={content.day} size={size} />
        ) : (
          <FlexWidget style={{ padding: PADDING }}>
            <Line text={content.labels.openApp} fontSize={14} maxLines={4} />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderAndroidWidget(content: WidgetContent, size: WidgetSize) {
  return {
    light: <AndroidWidget content={content} size={size} scheme="light" />,
    dark: <AndroidWidget content={content} size={size} scheme="dark" />,
  };
}
