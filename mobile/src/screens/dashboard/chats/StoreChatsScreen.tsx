import { useStoreChatCounts } from '../../../api/chatCountsApi';
import { Chip, ChipRow } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { AgentInbox } from '../../chat/lazyChatParts';
import { DashboardTabScreen } from '../components/DashboardTabScreen';
import type { DashboardScreenProps } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';

export function StoreChatsScreen({ route, navigation }: DashboardScreenProps<'StoreChats'>) {
  const { conversationId: selectedId, buyerId, orderId } = route.params ?? {};
  const t = useDashboardText();
  const { storeId } = useDashboardStore();
  const { supportUnreadCount } = useStoreChatCounts(storeId);

  const header = (
    <ChipRow wrap>
      <Chip
        icon="lightning-bolt"
        label={t('cannedReplies')}
        onPress={() => navigation.navigate('CannedReplies')}
      />
      <Chip
        icon="headset"
        label={t('support')}
        count={supportUnreadCount || undefined}
        onPress={() => navigation.navigate('StoreSupport')}
      />
    </ChipRow>
  );

  return (
    <DashboardTabScreen title={t('tabs.StoreChats')} scroll={false} width="full">
      <AgentInbox
        filter={{ storeId }}
        header={header}
        selectedId={selectedId}
        buyerId={buyerId}
        card={{ orderId, onRemove: () => navigation.replaceParams({ buyerId }) }}
        onSelect={(conversationId) => navigation.replaceParams({ conversationId })}
      />
    </DashboardTabScreen>
  );
}
