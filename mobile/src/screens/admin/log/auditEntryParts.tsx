import type { AuditEntry } from '@nahar/shared/admin/audit';
import { isolateText } from '@nahar/shared/text/bidi';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import type { Column } from '../../../components/data';
import { useCommonText } from '../../../i18n';
import { useAuditLogText } from '../../../i18n/auditLog';
import { useAuditFormat } from './useAuditFormat';

function AuditSubject({ entry }: { entry: AuditEntry }) {
  const { formatSubject, formatPermissions } = useAuditFormat();
  const permissions = formatPermissions(entry);
  return (
    <Stack gap="none">
      <Text variant="small">{formatSubject(entry)}</Text>
      {permissions ? (
        <Text variant="caption" tone="muted">
          {permissions}
        </Text>
      ) : null}
    </Stack>
  );
}

export function AuditEntryCard({ entry }: { entry: AuditEntry }) {
  const t = useAuditLogText();
  const { formatAction, formatActor, formatTime } = useAuditFormat();
  return (
    <Card gap="xs">
      <Row wrap gap="xs" justify="between">
        <Text variant="subheading">{formatAction(entry)}</Text>
        <Text variant="caption" tone="muted">
          {formatTime(entry)}
        </Text>
      </Row>
      <AuditSubject entry={entry} />
      {entry.reason ? (
        <Text variant="small" tone="accent">
          {t('reason', { reason: isolateText(entry.reason) })}
        </Text>
      ) : null}
      <Row gap="xs">
        <Icon name="account-edit-outline" size={16} tone="muted" label={t('columns.actor')} />
        <Text variant="caption" tone="muted" userText>
          {formatActor(entry)}
        </Text>
      </Row>
    </Card>
  );
}

function renderReason({ reason }: AuditEntry) {
  return (
    <Text variant="small" tone="secondary" userText>
      {reason ?? '—'}
    </Text>
  );
}

export function useAuditColumns(): Column<AuditEntry>[] {
  const t = useAuditLogText();
  const common = useCommonText();
  const { formatAction, formatActor, formatTime } = useAuditFormat();
  return [
    { key: 'action', title: t('columns.action'), render: formatAction },
    {
      key: 'subject',
      title: t('columns.subject'),
      flex: 1.6,
      render: (entry) => <AuditSubject entry={entry} />,
    },
    { key: 'reason', title: common('reason'), flex: 1.3, render: renderReason },
    { key: 'actor', title: t('columns.actor'), flex: 0.8, render: formatActor },
    { key: 'time', title: t('columns.time'), render: formatTime },
  ];
}
