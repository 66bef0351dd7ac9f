import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { DirectionView } from '../../theme';
import { ToastHost } from '../feedback/toasts';
import { dismissKeyboard } from '../layout/keyboard';

interface ModalRootProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-window modal. It covers the app's root view, so it has its own direction and toasts. */
export function ModalRoot({ label, onClose, children }: ModalRootProps) {
  const [isShown, setIsShown] = useState(false);
  // During an animated dismissal, iOS ignores a request to present or dismiss another modal.
  const isAnimated = Platform.select({ android: true, ios: !isShown });

  // An input under the modal would otherwise keep the keyboard over it.
  useLayoutEffect(() => {
    dismissKeyboard();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <DirectionView onAccessibilityEscape={onClose} style={styles.fill}>
        {children}
        <ToastHost />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
