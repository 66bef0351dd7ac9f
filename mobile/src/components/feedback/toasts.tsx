import { useCallback, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useErrorMessage } from '../../i18n';
import { useTheme } from '../../theme';
import { useKeyboardHeight } from '../layout/keyboard';
import { ToastCard, type ToastOptions } from './ToastCard';
import { useIsTopmostHost } from './useIsTopmostHost';

const TOAST_DURATION_MS = 4000;
const INTERACTIVE_TOAST_DURATION_MS = 6000;
/** Clears a tab bar or a pinned footer. */
const BOTTOM_OFFSET = 96;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props, hide }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} onDismiss={hide} /> : null,
};

let activeToast: ToastOptions | null = null;

/** Shows feedback at the bottom of the screen. With `onPress` it is a notification banner at the top. */
export function showToast(options: ToastOptions): void {
  activeToast = options;
  Toast.show({
    props: options,
    position: options.onPress ? 'top' : 'bottom',
    visibilityTime: options.action || options.onPress ? INTERACTIVE_TOAST_DURATION_MS : TOAST_DURATION_MS,
    onHide: () => {
      if (activeToast === options) activeToast = null;
    },
  });
}

/** Hides a toast whose action belongs to the screen that showed it. */
export function hideActionToast(): void {
  if (activeToast?.action) Toast.hide();
}

export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
    [getErrorMessage],
  );
}

/** Rendered at the app root and inside each modal, which covers the root. A toast outlives its modal. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  // The library's own `avoidKeyboard` works on iOS only.
  const keyboardHeight = useKeyboardHeight();
  const isTopmost = useIsTopmostHost();

  // A new modal dismisses the toast that it covers.
  useEffect(() => {
    activeToast = null;
  }, []);

  useEffect(() => {
    if (isTopmost && activeToast) showToast(activeToast);
  }, [isTopmost]);

  // The library sends a toast to the instance that rendered last, even if a modal covers it.
  if (!isTopmost) return null;
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}
