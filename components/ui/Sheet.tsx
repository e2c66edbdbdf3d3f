import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/lib/state/hooks';
import { PAGE_INSET, SHEET_DURATIONS_MS, TOUCH_TARGET } from '@/lib/theme/tokens';

import { BarTitle } from './BarTitle';
import { IconButton } from './IconButton';
import { Overlay, Scrim } from './Overlay';

export interface SheetControl {
  isOpen: boolean;
  onClose(): void;
}

interface SheetProps extends SheetControl {
  title: string;
  children: ReactNode;
  /** Stays above the scrolling content. With it the sheet keeps its full height. */
  toolbar?: ReactNode;
}

/** Returns the state of one sheet or dialog: `open` for its trigger, `control` for its props. */
export function useSheet(): { open(): void; control: SheetControl } {
  const [isOpen, setIsOpen] = useState(false);
  return {
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    control: { isOpen, onClose: () => setIsOpen(false) },
  };
}

function SheetWindow({ isOpen, onClose, title, toolbar, children }: SheetProps) {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  useEffect(() => {
    // Reanimated completes a timing at once when the system asks for reduced motion.
    const duration = SHEET_DURATIONS_MS[isOpen ? 'enter' : 'exit'];
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <Animated.View
        style={[styles.panelFrame, { marginTop: insets.top + TOUCH_TARGET }, panelStyle]}
      >
        <View
          className={clsx(
            'w-full max-w-content shrink self-center rounded-t-panel border-x border-t border-outline bg-background',
            toolbar && 'grow',
          )}
        >
          <View className="flex-row items-center justify-between py-2 pl-page pr-1">
            <BarTitle title={title} />
            <IconButton icon={X} label={t('common.close')} color="onSurface" onPress={onClose} />
          </View>
          {toolbar && <View className="px-page pb-3">{toolbar}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + PAGE_INSET }}
          >
            <View className="gap-3 px-page">{children}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_DURATIONS_MS.exit);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <SheetWindow {...props} /> : null;
}

const styles = StyleSheet.create({
  panelFrame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
