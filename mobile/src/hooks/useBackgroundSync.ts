import { useNotificationBanners } from '../screens/notifications/hooks/useNotificationBanners';
import { useAccountSync } from './useAccountSync';
import { usePushRegistration } from './usePushRegistration';

/** The listeners that run on every screen. They are part of the entry bundle. */
export function useBackgroundSync(): void {
  useAccountSync();
  usePushRegistration();
  useNotificationBanners();
}
