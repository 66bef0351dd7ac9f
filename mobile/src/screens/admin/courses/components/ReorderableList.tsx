import type { PublicationStatus } from '@nahar/shared/courses/types';
import { Card, IconButton, Pressable, Row, Text, useErrorToast } from '../../../../components';
import { useCourseEditorText } from '../../../../i18n/courseEditor';
import { createStyles } from '../../../../theme';
import { StatusBadge } from './publicationStatus';

interface ReorderableListProps {
  items: { id: string; title: string; status: PublicationStatus; detail: string }[];
  /** True while `items` may be out of date, so that a move is never based on a stale order. */
  isBusy: boolean;
  onOpen: (id: string) => void;
  onReorder: (ids: string[]) => Promise<{ error?: unknown }>;
}

export function ReorderableList({ items, isBusy, onOpen, onReorder }: ReorderableListProps) {
  const t = useCourseEditorText();
  const styles = useStyles();
  const showErrorToast = useErrorToast();

  async function moveItem(movedId: string, targetIndex: number) {
    const ids = items.map(({ id }) => id).filter((id) => id !== movedId);
    ids.splice(targetIndex, 0, movedId);
    const { error } = await onReorder(ids);
    if (error) showErrorToast(error);
  }

  return items.map(({ id, title, status, detail }, index) => (
    <Card key={id}>
      <Row gap="none">
        <Pressable onPress={() => onOpen(id)} style={styles.details}>
          <Text variant="subheading" userText>
            {title}
          </Text>
          <Row wrap>
            <StatusBadge status={status} />
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Row>
        </Pressable>
        <IconButton
          icon="arrow-up"
          variant="plain"
          label={t('moveUp', { title })}
          requiresNetwork
          disabled={isBusy || index === 0}
          onPress={() => moveItem(id, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          variant="plain"
          label={t('moveDown', { title })}
          requiresNetwork
          disabled={isBusy || index === items.length - 1}
          onPress={() => moveItem(id, index + 1)}
        />
      </Row>
    </Card>
  ));
}

const useStyles = createStyles(({ spacing }) => ({ details: { flex: 1, gap: spacing.xs } }));
