import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { toApiError } from '../../api/apiError';
import { useOpenConversationQuery } from '../../api/chatApi';
import { EmptyState, Screen } from '../../components';
import { useChatText } from '../../i18n/chat';
import type { ScreenProps } from '../../navigation/types';
import { ConversationFallback } from './components/ConversationPage';

/** Finds or creates the conversation, then replaces itself with it. */
export function NewConversationScreen({ route, navigation }: ScreenProps<'NewConversation'>) {
  const { storeId, buyerId, productId, orderId } = route.params ?? {};
  const t = useChatText();
  const linkTo = useLinkTo();
  const query = useOpenConversationQuery({ type: storeId ? 'store' : 'official', storeId, buyerId });
  const conversationId = query.currentData?.id;
  const isOwnStore = !buyerId && query.isError && toApiError(query.error).code === 'forbidden';

  useEffect(() => {
    if (conversationId) navigation.replace('Conversation', { conversationId, productId, orderId });
  }, [navigation, conversationId, productId, orderId]);

  if (!isOwnStore) return <ConversationFallback query={query} />;
  return (
    <Screen title={t('conversation')}>
      <EmptyState
        icon="storefront-outline"
        title={t('ownStore.title')}
        message={t('ownStore.message')}
        action={{ label: t('ownStore.action'), onPress: () => linkTo(`/dashboard/${storeId}/chats`) }}
      />
    </Screen>
  );
}
