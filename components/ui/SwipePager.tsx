import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './IconButton';

/** A null handler marks the end of the range in that direction. */
export interface Paging {
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
}

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 72;
/** A release counts as the position that the finger would reach after this time. */
const PROJECTION_SECONDS = 0.12;
const EDGE_RESISTANCE = 0.2;
const ENTRY_OFFSET = 64;
const SETTLE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

interface SwipePagerProps extends Paging {
  /** Identifies the page. A greater key enters from the right. */
  pageKey: string;
  children: ReactNode;
}

export function SwipePager({ pageKey, onPrevious, onNext, children }: SwipePagerProps) {
  const offset = useSharedValue(0);
  const previousKey = useRef(pageKey);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (pageKey === previousKey.current) return;
    const entryOffset = pageKey > previousKey.current ? ENTRY_OFFSET : -ENTRY_OFFSET;
    previousKey.current = pageKey;
    offset.set(
      withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, SETTLE_TIMING)),
    );
  }, [offset, pageKey]);

  const pan = Gesture.Pan()
    .withTestId('swipe-pager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      const hasPage = (translationX > 0 ? onPrevious : onNext) !== null;
      offset.set(hasPage ? translationX : translationX * EDGE_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const changePage = distance > 0 ? onPrevious : onNext;
      if (isCompleted && changePage && Math.abs(distance) >= COMMIT_DISTANCE) {
        scheduleOnRN(changePage);
      } else {
        offset.set(withTiming(0, SETTLE_TIMING));
      }
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}

interface PagerArrowsProps extends Paging {
  previousLabel: string;
  nextLabel: string;
}

export function PagerArrows({ previousLabel, nextLabel, onPrevious, onNext }: PagerArrowsProps) {
  return (
    <View className="flex-row">
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={onPrevious} />
      <IconButton icon={ChevronRight} label={nextLabel} onPress={onNext} />
    </View>
  );
}
