import { Price, Row, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { useCartText } from '../../../i18n/cart';
import { hasLineIssues, type CartGroup } from '../cartGroups';

/** The footer's total, and the reason why the groups cannot be ordered, if there is one. */
export function CartTotal({ deliverableGroups }: { deliverableGroups: CartGroup[] }) {
  const t = useCartText();
  const isOnline = useIsOnline();
  const totalIqd = deliverableGroups.reduce((sum, group) => sum + group.totalIqd, 0);
  const includesDelivery = deliverableGroups.some((group) => group.delivery);

  function getBlockingReason(): string | null {
    if (!isOnline) return t('offline');
    if (deliverableGroups.length === 0) return t('nothingDeliverable');
    return hasLineIssues(deliverableGroups) ? t('resolveIssues') : null;
  }
  const blockingReason = getBlockingReason();

  return (
    <>
      <Row wrap gap="xs" role="group" aria-label={t('grandTotal')} justify="between">
        <Text variant="subheading">
          {t('grandTotal')}
          <Text
            variant="caption"
            tone="muted"
          >{` ${t(includesDelivery ? 'withDelivery' : 'beforeDelivery')}`}</Text>
        </Text>
        <Price amountIqd={totalIqd} size="title" tone="accent" />
      </Row>
      {blockingReason ? (
        <Text role="status" variant="small" tone="warning">
          {blockingReason}
        </Text>
      ) : null}
    </>
  );
}
