import type { AdminBuyer } from '@nahar/shared/admin/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useSetOrderingBlockedMutation } from '../../../api/adminApi';
import { Banner, Card, Divider, IconDisc, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { ContactRow } from '../../orders/components/ContactRow';
import { DecisionButton } from '../components/DecisionButton';

const ORDER_COUNT_KEYS = ['total', 'delivered', 'cancelled', 'undelivered'] as const;

export function OrderCounts({ buyer }: { buyer: AdminBuyer }) {
  const t = useAdminText();
  const format = useFormat();
  return (
    <Row wrap align="start">
      {ORDER_COUNT_KEYS.map((key) => (
        <Stack key={key} gap="none" align="center" style={{ flexGrow: 1 }}>
          <Text variant="subheading">{format.number(buyer.orderCounts[key])}</Text>
          <Text variant="caption" tone="muted" align="center">
            {t(`buyers.orderCounts.${key}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function BlockButton({ buyer }: { buyer: AdminBuyer }) {
  const format = useFormat();
  const [setOrderingBlocked] = useSetOrderingBlockedMutation();
  return (
    <Row>
      <DecisionButton
        action={buyer.orderingBlocked ? 'buyer_unblocked' : 'buyer_blocked'}
        subject={buyer.name ?? format.phone(buyer.phone)}
        sendDecision={(reason) =>
          setOrderingBlocked({ buyerId: buyer.id, orderingBlocked: !buyer.orderingBlocked, reason })
        }
      />
    </Row>
  );
}

export function BuyerCard({ buyer }: { buyer: AdminBuyer }) {
  const t = useAdminText();
  return (
    <Card label={t('labels.buyer')}>
      <ContactRow
        leading={<IconDisc name="account-outline" tone="info" />}
        name={buyer.name ?? t('unnamedUser')}
        phone={buyer.phone}
      />
      <Divider />
      <OrderCounts buyer={buyer} />
      {buyer.orderingBlocked && (
        <Banner
          tone="warning"
          icon="cancel"
          title={t('buyers.blocked')}
          message={isolateText(buyer.blockReason ?? t('buyers.inheritedBlock'))}
        />
      )}
      <BlockButton buyer={buyer} />
    </Card>
  );
}
