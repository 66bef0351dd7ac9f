import { useGetBuyerChatCountsQuery } from '../../../api/chatCountsApi';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

export function useUnreadChatCount(): number {
  const { currentData } = useGetBuyerChatCountsQuery(undefined, { skip: !useCurrentUser() });
  return currentData?.unreadCount ?? 0;
}
