import { translateOrderReason } from '@nahar/shared/orders/reasons';
import type { OrderParty } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { Banner, Card, Divider, IconDisc, Stack } from '../../../components';
import { useCommonText, useLanguage } from '../../../i18n';
import { useOrdersText } from '../../../i18n/orders';
import { listTimelineSteps } from '../listTimelineSteps';
import { ContactRow } from './ContactRow';
import { TimelineRow } from './TimelineRow';

/** A buyer reads what each step means; the store and admins read who took it. */
export function OrderTimeline({ order, party }: { order: Order; party: OrderParty }) {
  const t = useOrdersText();
  const common = useCommonText();
  const language = useLanguage();
  const steps = listTimelineSteps(order);
  const { driverName, driverPhone } = order;
  const reason = order.reason && translateOrderReason(order.reason, language);
  const hasDriver = order.status === 'shipped' && Boolean(driverName || driverPhone);

  return (
    <Card>
      <Stack role="list" aria-label={t('timeline')} aria-live="polite" gap="none">
        {steps.map((step, index) => (
          <TimelineRow
            key={step.status}
            order={order}
            party={party}
            step={step}
            isLast={index === steps.length - 1}
          />
        ))}
      </Stack>
      {reason ? <Banner tone="warning" title={common('reason')} message={isolateText(reason)} /> : null}
      {hasDriver && (
        <>
          <Divider />
          <ContactRow
            leading={<IconDisc name="steering" tone="secondary" />}
            name={driverName ? t('namedDriver', { name: isolateText(driverName) }) : t('driver')}
            phone={driverPhone}
          />
        </>
      )}
    </Card>
  );
}
