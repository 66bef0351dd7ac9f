import { useCheckoutRecovery } from '../screens/checkout/hooks/useCheckoutRecovery';
import { useChatSync } from '../screens/chat/hooks/useChatSync';
import { useNotificationBanners } from '../screens/notifications/hooks/useNotificationBanners';
import { useAccountSync } from './useAccountSync';
import { useOrderSync } from './useOrderSync';
import { usePushRegistration } from './usePushRegistration';

/** The listeners that run on every screen. They are part of the entry bundle. */
export function useBackgroundSync(): void {
  useAccountSync();
  useOrderSync();
  useCheckoutRecovery();
  usePushRegistration();
  useNotificationBanners();
  useChatSync();
}
