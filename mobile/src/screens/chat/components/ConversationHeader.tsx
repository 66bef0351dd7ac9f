import { getCounterpartName, getCounterpartStore } from '@nahar/shared/chat/counterpart';
import type { Conversation } from '@nahar/shared/chat/types';
import { SIZES } from '@nahar/shared/tokens/metrics';
import { useWindowDimensions } from 'react-native';
import { Header, IconButton, Pressable, VerifiedBadge } from '../../../components';
import { useCommonText, useLanguage } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { callPhone } from '../../../services/phone.service';
import { useTheme } from '../../../theme';
import { ConversationAvatar } from './ConversationAvatar';
import { CounterpartStatus } from './CounterpartStatus';
import { OrdersButton } from './OrdersPanel';

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const common = useCommonText();
  const t = useChatText();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const hasAvatar = useWindowDimensions().width >= SIZES.smallPhoneBreakpoint;
  const { sizes } = useTheme();
  const store = getCounterpartStore(conversation);
  const contactPhone = store?.contactPhone;

  const avatar = <ConversationAvatar conversation={conversation} size={sizes.touchTarget} />;
  const storeLink = store?.status === 'approved' && (
    <Pressable label={t('openStore')} onPress={() => navigation.navigate('Store', { storeId: store.id })}>
      {avatar}
    </Pressable>
  );
  const actions = (
    <>
      {conversation.side === 'agent' && <OrdersButton conversation={conversation} />}
      {contactPhone ? (
        <IconButton icon="phone-outline" label={common('call')} onPress={() => callPhone(contactPhone)} />
      ) : null}
    </>
  );

  return (
    <Header
      title={getCounterpartName(conversation, language)}
      titleAccessory={store?.verified && <VerifiedBadge size={20} />}
      subtitle={<CounterpartStatus conversation={conversation} />}
      leading={hasAvatar && (storeLink || avatar)}
      actions={actions}
    />
  );
}
