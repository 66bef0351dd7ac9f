import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { DirectionView } from '../../theme';

interface ModalRootProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-window modal. It renders outside the app's root view, so it sets the direction again. */
export function ModalRoot({ label, onClose, children }: ModalRootProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <DirectionView style={styles.fill}>{children}</DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
