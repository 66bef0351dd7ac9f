import type { ScreenProps } from '../../navigation/types';
import { ConversationPage } from './components/ConversationPage';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>) {
  const { conversationId, productId, orderId } = route.params;
  const onRemove = () => navigation.replaceParams({ conversationId });
  return <ConversationPage conversationId={conversationId} card={{ productId, orderId, onRemove }} />;
}
