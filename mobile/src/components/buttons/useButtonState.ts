import { useContext } from 'react';
import { OfflineContext } from '../feedback/OfflineContext';

export interface ButtonStateProps {
  onPress: () => unknown;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresNetwork?: boolean;
}

/** Maps a button's state to Pressable props. */
export function useButtonState({ onPress, loading, disabled, requiresNetwork }: ButtonStateProps) {
  const isOffline = useContext(OfflineContext);
  return {
    onPress: () => onPress(),
    disabled: Boolean(disabled || loading || (requiresNetwork && isOffline)),
    'aria-busy': loading,
  };
}
