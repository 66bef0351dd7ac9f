import { Row, Stack, StoreAvatar, StoreName, Text } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { useDashboardStore } from '../useDashboardStore';

/** The store's logo and name, and the user's role in it. */
export function StoreIdentity({ compact }: { compact?: boolean }) {
  const t = useDashboardText();
  const { store, isOwner } = useDashboardStore();
  return (
    <Row gap={compact ? 'sm' : 'md'}>
      <StoreAvatar store={store} size={compact ? 40 : 56} />
      <Stack flex gap="none">
        <StoreName store={store} variant={compact ? 'small' : 'heading'} weight="bold" numberOfLines={2} />
        <Text variant={compact ? 'caption' : 'small'} tone="muted">
          {t(isOwner ? 'roles.owner' : 'roles.staff')}
        </Text>
      </Stack>
    </Row>
  );
}
