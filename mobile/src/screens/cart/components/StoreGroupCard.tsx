import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Banner, Card, Row, Stack, StoreAvatar, StoreName } from '../../../components';
import { useErrorMessage } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';
import type { CartGroup, CartLine } from '../cartGroups';
import { GroupTotals } from './GroupTotals';
import { LineNotices } from './LineNotices';

const AVATAR_SIZE = 28;

interface StoreGroupCardProps {
  group: CartGroup;
  renderLine: (line: CartLine) => ReactNode;
  children?: ReactNode;
}

/** One store's part of the cart, which becomes one order. */
export function StoreGroupCard({ group, renderLine, children }: StoreGroupCardProps) {
  const t = useCartText();
  const getErrorMessage = useErrorMessage();
  const { store, lines, delivery } = group;
  const days = delivery?.days ?? null;

  return (
    <Card label={store.name} padding="none" gap="none">
      <Stack padding="md">
        <Row wrap justify="between">
          <Row style={styles.store}>
            <StoreAvatar store={store} size={AVATAR_SIZE} />
            <StoreName store={store} />
          </Row>
          {days !== null && (
            <Badge label={days === 0 ? t('arrivesSameDay') : t('arrivesIn', { count: days })} />
          )}
        </Row>
        {delivery === null && (
          <Banner
            tone="warning"
            icon="map-marker-off-outline"
            title={getErrorMessage({ code: 'area_not_served' })}
            message={t('staysInCart')}
          />
        )}
        {lines.map((line) => (
          <Fragment key={line.item.productId}>
            {renderLine(line)}
            <LineNotices line={line} />
          </Fragment>
        ))}
        {children}
      </Stack>
      {delivery && <GroupTotals group={group} />}
    </Card>
  );
}

const styles = StyleSheet.create({ store: { flexShrink: 1 } });
