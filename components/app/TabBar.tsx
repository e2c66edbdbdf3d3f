import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import {
  TAB_BAR_HEIGHT,
  useContentWidth,
  usePaneWidth,
  useTabBarMargin,
} from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsKeyboardVisible } from '@/components/ui/use-is-keyboard-visible';
import { getElement } from '@/lib/collections';
import { useLocale } from '@/lib/state/hooks';
import { FLOATING_SHADOW, FONT_SIZES, MAX_CONTENT_WIDTH } from '@/lib/theme/tokens';

export const TAB_NAMES = ['index', 'month', 'search', 'reminders', 'settings'] as const;

const TAB_ICONS = {
  index: Sun,
  month: CalendarDays,
  search: Search,
  reminders: Bell,
  settings: Settings,
};

/** The width of the five Malayalam labels with their padding, in em. */
const LABELS_EM_WIDTH = 28;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useLocale();
  const bottom = useTabBarMargin();
  const isKeyboardVisible = useIsKeyboardVisible();
  const maxFontSize = Math.min(useContentWidth() / LABELS_EM_WIDTH, FONT_SIZES.body);
  const isFullWidth = usePaneWidth() <= MAX_CONTENT_WIDTH;
  if (isKeyboardVisible) return null;

  function selectTab(tabIndex: number) {
    const { key, name } = getElement(state.routes, tabIndex);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      className="absolute bottom-0 w-full max-w-content self-center px-3"
      style={{ paddingBottom: bottom }}
    >
      {/* Hides the content that would scroll past in the gap under the bar. */}
      {isFullWidth && <View className="absolute inset-x-0 bottom-0 top-1/2 bg-background" />}
      <View
        role="tablist"
        className="flex-row rounded-panel border border-outline bg-surface p-1"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: FLOATING_SHADOW }}
      >
        {TAB_NAMES.map((name, tabIndex) => {
          const isSelected = state.index === tabIndex;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(tabIndex)}
              className={clsx(
                'min-w-touch grow items-center justify-center gap-0.5 rounded-card px-0.5',
                isSelected ? 'bg-primaryContainer' : 'bg-surface',
              )}
            >
              <Icon icon={TAB_ICONS[name]} color={color} size={22} />
              <Text variant="caption" weight="semibold" color={color} maxFontSize={maxFontSize}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
