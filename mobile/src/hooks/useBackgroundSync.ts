import { useCheckoutRecovery } from '../screens/checkout/hooks/useCheckoutRecovery';
import { useChatSync } from '../screens/chat/hooks/useChatSync';
import { useNotificationBanners } from '../screens/notifications/hooks/useNotificationBanners';
import { useAccountSync } from './useAccountSync';
import { useLessonProgressSync } from './useLessonProgressSync';
import { useOrderSync } from './useOrderSync';
import { usePushRegistration } from './usePushRegistration';

/** The listeners that run on every screen. They are part of the entry bundle. */
export function useBackgroundSync(): void {
  useAccountSync();
  useLessonProgressSync();
  useOrderSync();
  useCheckoutRecovery();
  usePushRegistration();
  useNotificationBanners();
  useChatSync();
}
