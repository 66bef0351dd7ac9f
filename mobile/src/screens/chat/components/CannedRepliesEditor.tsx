import type { CannedReply } from '@nahar/shared/chat/types';
import { useState, type ComponentType } from 'react';
import { useListCannedRepliesQuery, type AgentScope } from '../../../api/chatApi';
import {
  AsyncContent,
  Banner,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  SectionTitle,
  type ScreenProps,
} from '../../../components';
import { useCannedRepliesText } from '../../../i18n/cannedReplies';
import { CannedReplyCard } from './CannedReplyCard';
import { CannedReplyDialog } from './CannedReplyDialog';

const STORE_IDEA_KEYS = ['installation', 'warranty', 'returns', 'hours'] as const;

interface CannedRepliesEditorProps extends AgentScope, Pick<ScreenProps, 'title' | 'subtitle'> {
  /** The dashboard's or the admin console's screen frame. */
  ScreenComponent: ComponentType<ScreenProps>;
}

export function CannedRepliesEditor({ storeId, ScreenComponent, ...headerProps }: CannedRepliesEditorProps) {
  const t = useCannedRepliesText();
  const query = useListCannedRepliesQuery({ storeId });
  const [editedReply, setEditedReply] = useState<Partial<CannedReply> | null>(null);

  function renderIdeas(replies: CannedReply[]) {
    const questions = STORE_IDEA_KEYS.map((key) => t(`ideas.${key}`)).filter(
      (question) => !replies.some((reply) => reply.question === question),
    );
    if (!storeId || questions.length === 0) return null;
    return (
      <>
        <SectionTitle title={t('ideasTitle')} />
        <ChipRow wrap>
          {questions.map((question) => (
            <Chip
              key={question}
              variant="outline"
              icon="plus"
              label={question}
              onPress={() => setEditedReply({ question })}
            />
          ))}
        </ChipRow>
      </>
    );
  }

  return (
    <ScreenComponent
      {...headerProps}
      width="narrow"
      footer={<Button requiresNetwork icon="plus" label={t('add')} onPress={() => setEditedReply({})} />}
    >
      <AsyncContent query={query}>
        {({ items: replies }) => (
          <>
            {replies.length === 0 ? (
              <EmptyState icon="lightning-bolt" title={t('emptyTitle')} message={t('emptyMessage')} />
            ) : (
              <Banner icon="lightning-bolt" message={t('explanation')} />
            )}
            {replies.map((reply) => (
              <CannedReplyCard key={reply.id} reply={reply} onEdit={() => setEditedReply(reply)} />
            ))}
            {renderIdeas(replies)}
          </>
        )}
      </AsyncContent>
      {editedReply && (
        <CannedReplyDialog storeId={storeId} reply={editedReply} onClose={() => setEditedReply(null)} />
      )}
    </ScreenComponent>
  );
}
