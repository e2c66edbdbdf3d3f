import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';

function renderDeleteAction() {
  return (
    <View aria-hidden className="w-24 items-center justify-center bg-error">
      <Icon icon={Trash2} color="onPrimary" size={24} />
    </View>
  );
}

/** Calls `onDelete` after a swipe to the left. The editor has a button for the same action. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen() {
    // The row closes at once, because the list recycles it for another reminder.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={handleOpen}
      overshootRight={false}
    >
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
