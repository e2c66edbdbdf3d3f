import { useSyncExternalStore } from 'react';
import { Button, Modal, Text, View } from 'react-native';
import { PALETTES } from '@/lib/theme/tokens';

import type { FakeAdProvider } from './fakes/ad-provider';

export function FakeAdOverlay({ adProvider }: { adProvider: FakeAdProvider }) {
  const isShowing = useSyncExternalStore(adProvider.subscribe, adProvider.isShowing);
  if (!isShowing) return null;

  const { background: backgroundColor, onSurface: color } = PALETTES.dark;
  return (
    <Modal onRequestClose={adProvider.closeAd}>
      <View
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          gap: 16,
          backgroundColor,
        }}
      >
        <Text style={{ color }}>Stand-in exit advertisement</Text>
        <Button title="Close" onPress={adProvider.closeAd} />
      </View>
    </Modal>
  );
}
