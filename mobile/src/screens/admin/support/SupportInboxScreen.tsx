import { SUPPORT_PARTIES } from '@nahar/shared/chat/types';
import { useGetSupportCountsQuery } from '../../../api/chatCountsApi';
import { Chip, ChipRow } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import { AgentInbox } from '../../chat/lazyChatParts';
import { AdminSectionScreen } from '../components/AdminSectionScreen';
import type { AdminScreenProps } from '../navigation';

export function SupportInboxScreen({ route, navigation }: AdminScreenProps<'AdminSupport'>) {
  const t = useAdminText();
  const unansweredCounts = useGetSupportCountsQuery().data;
  const selectedParty = route.params?.party === 'stores' ? 'stores' : 'buyers';

  const header = (
    <ChipRow>
      {SUPPORT_PARTIES.map((party) => (
        <Chip
          key={party}
          label={t(`support.${party}`)}
          count={unansweredCounts?.[party] || undefined}
          selected={party === selectedParty}
          onPress={() => navigation.setParams({ party, conversationId: undefined })}
        />
      ))}
    </ChipRow>
  );

  return (
    <AdminSectionScreen title={t('sections.AdminSupport')} scroll={false} width="full">
      <AgentInbox
        filter={{ party: selectedParty }}
        header={header}
        selectedId={route.params?.conversationId}
        onSelect={(conversationId) => navigation.setParams({ conversationId })}
      />
    </AdminSectionScreen>
  );
}
