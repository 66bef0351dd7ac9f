import type { StaffMember } from '@nahar/shared/stores/types';
import { Card, Divider, IconDisc, Row, Stack, Text } from '../../../../components';
import { DataTable, type Column } from '../../../../components/data';
import { useFormat } from '../../../../i18n';
import { useStaffText } from '../../../../i18n/staff';
import { useIsWide } from '../../../../theme';
import { getMemberName } from '../getMemberName';
import { MemberActions, MemberStatusBadge, PermissionBadges } from './memberParts';

function MemberCard({ member }: { member: StaffMember }) {
  const format = useFormat();
  const hasJoined = member.userId !== null;
  return (
    <Card label={getMemberName(member)}>
      <Row gap="md">
        <IconDisc
          name={hasJoined ? 'account-outline' : 'account-clock-outline'}
          tone={hasJoined ? 'info' : 'warning'}
        />
        <Stack flex gap="none">
          <Text variant="subheading" userText>
            {getMemberName(member)}
          </Text>
          <Row wrap justify="between">
            <Text variant="small" tone="muted">
              {hasJoined ? format.phone(member.phone) : format.timeAgo(member.invitedAt)}
            </Text>
            <MemberStatusBadge member={member} />
          </Row>
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Stack flex>
          <PermissionBadges member={member} />
        </Stack>
        <MemberActions member={member} />
      </Row>
    </Card>
  );
}

export function StaffList({ staff }: { staff: StaffMember[] }) {
  const t = useStaffText();
  const format = useFormat();
  const isWide = useIsWide();
  if (!isWide) return staff.map((member) => <MemberCard key={member.id} member={member} />);

  const columns: Column<StaffMember>[] = [
    { key: 'name', title: t('columns.name'), render: ({ name }) => name ?? '—' },
    { key: 'phone', title: t('columns.phone'), width: 140, render: ({ phone }) => format.phone(phone) },
    {
      key: 'perms',
      title: t('columns.permissions'),
      flex: 1.5,
      render: (member) => <PermissionBadges member={member} />,
    },
    {
      key: 'status',
      title: t('columns.status'),
      width: 140,
      render: (member) => <MemberStatusBadge member={member} />,
    },
    {
      key: 'actions',
      title: t('columns.actions'),
      width: 124,
      render: (member) => <MemberActions member={member} />,
    },
  ];
  return (
    <DataTable label={t('title')} scroll={false} columns={columns} rows={staff} getRowKey={({ id }) => id} />
  );
}
