import type { Conversation } from '@nahar/shared/chat/types';
import { Text } from '../../../components';
import { useChatText } from '../../../i18n/chat';
import { useIsCounterpartTyping } from '../hooks/useTyping';

/** The counterpart's role or, while a person there is typing, the typing sign. It never claims presence. */
export function CounterpartStatus({ conversation }: { conversation: Conversation }) {
  const { type, side, buyerId } = conversation;
  const t = useChatText();
  const isTyping = useIsCounterpartTyping(conversation);
  const customerRole = buyerId ? 'buyer' : 'seller';
  return (
    <Text variant="caption" weight="medium" tone={isTyping ? 'success' : 'accent'} numberOfLines={1}>
      {isTyping ? t('typing') : t(`roles.${side === 'agent' ? customerRole : type}`)}
    </Text>
  );
}
