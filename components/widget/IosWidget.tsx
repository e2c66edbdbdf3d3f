'use no memo';

import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent } from '@/lib/widget/content';
import { WIDGET_NAME } from '@/lib/widget/identity';

import type { IOS_WIDGET_CONSTANTS } from './ios-host';

/** Both are absent in the placeholder that iOS renders before it reads the timeline. */
interface IosWidgetProps {
  content?: WidgetContent;
  constants?: typeof IOS_WIDGET_CONSTANTS;
}

// The build serialises this function and the widget extension evaluates it. It can refer only to
// its parameters and to the @expo/ui names, which the extension provides as globals.
function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const { content, constants } = props;
  if (!content || !constants) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const { day, labels } = content;
  const { colors } = constants;
  const isWide = environment.widgetFamily === 'systemMedium';
  const rootModifiers = [
    containerBackground(
      {
        type: 'linearGradient',
        colors: constants.gradients[environment.colorScheme === 'dark' ? 'dark' : 'light'].slice(),
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 0, y: 1 },
      },
      'widget',
    ),
    widgetURL(constants.url),
    accessibilityElement('ignore'),
    accessibilityLabel(content.spokenLabel),
  ];

  const renderLine = (text: string, size: number, color: string, maxLineCount: number) => (
    <Text
      modifiers={[
        font({ size, weight: color === colors.text ? 'bold' : 'medium' }),
        foregroundStyle(color),
        lineLimit(maxLineCount),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  if (!day) {
    return (
      <VStack modifiers={rootModifiers}>{renderLine(labels.openApp, 15, colors.text, 4)}</VStack>
    );
  }

  const dates = (
    <VStack alignment="leading" spacing={0}>
      {renderLine(day.gregorianDate, 12, colors.gold, 1)}
      {renderLine(day.malayalamDate, isWide ? 28 : 22, colors.text, 1)}
      {isWide && day.event !== '' && renderLine(day.event, 13, colors.gold, 2)}
    </VStack>
  );
  const details = constants.fields
    .filter((field) => isWide || field !== 'rahu')
    .map((field) => (
      <HStack key={field} spacing={2}>
        {renderLine(labels[field], 13, colors.mutedText, 1)}
        <Spacer />
        {renderLine(day[field], 13, colors.text, 1)}
      </HStack>
    ));

  return isWide ? (
    <HStack modifiers={rootModifiers}>
      {dates}
      <Spacer />
      <VStack spacing={4} modifiers={[frame({ width: 150 })]}>
        {details}
      </VStack>
    </HStack>
  ) : (
    <VStack alignment="leading" spacing={1} modifiers={rootModifiers}>
      {dates}
      {details}
    </VStack>
  );
}

export const iosWidget = createWidget(WIDGET_NAME, IosWidget);
