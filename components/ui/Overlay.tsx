import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ModalProps } from 'react-native';

import { SCRIM_COLOR } from '@/lib/theme/tokens';

import { ThemedRoot } from './ThemedRoot';

interface OverlayProps extends Pick<ModalProps, 'animationType'> {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A transparent native window, which confines screen readers and receives the back button. */
export function Overlay({ label, animationType, onClose, children }: OverlayProps) {
  return (
    <Modal
      aria-label={label}
      animationType={animationType}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemedRoot>{children}</ThemedRoot>
    </Modal>
  );
}

/** Hidden from screen readers, because every overlay also has a button that closes it. */
export function Scrim({ onPress }: { onPress(): void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR }]}
    />
  );
}
