import type { StoreSummary } from '@nahar/shared/stores/types';
import type { ReactNode } from 'react';
import { Card, Icon, Rating, Row, Stack, StoreAvatar, StoreName } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { createStyles } from '../../../theme';

/** A store's avatar, badge and rating above `children`, leading to the store's page. */
export function StoreLinkCard({ store, children }: { store: StoreSummary; children: ReactNode }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Card role="link" onPress={() => navigation.push('Store', { storeId: store.id })}>
      <Row gap="md">
        <StoreAvatar store={store} size={44} />
        <Stack flex gap="none">
          <Row wrap gap="none" style={styles.heading}>
            <StoreName store={store} />
            <Rating average={store.ratingAvg} count={store.ratingCount} showCount />
          </Row>
          {children}
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { columnGap: spacing.sm } }));
