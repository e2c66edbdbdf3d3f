import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/lib/theme/tokens';

import { Button, type Action } from './Button';
import { useContentWidth, usePageStyle } from './layout';

export function FloatingButton({ hasTabBar, ...action }: Action & { hasTabBar: boolean }) {
  const { paddingBottom, paddingHorizontal } = usePageStyle(hasTabBar ? 'tabBar' : 'none');
  const maxWidth = useContentWidth();
  return (
    <View
      className="absolute rounded-card"
      style={{
        bottom: paddingBottom,
        right: paddingHorizontal,
        maxWidth,
        boxShadow: FLOATING_SHADOW,
      }}
    >
      <Button {...action} />
    </View>
  );
}
