import type { OrderParty } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { Row, Stack, Text } from '../../../components';
import { useOrdersText } from '../../../i18n/orders';
import { createStyles } from '../../../theme';
import { useOrderFormat } from '../hooks/useOrderFormat';
import type { TimelineStep } from '../listTimelineSteps';
import { TimelineMarker } from './TimelineMarker';

interface TimelineRowProps {
  order: Order;
  party: OrderParty;
  step: TimelineStep;
  isLast: boolean;
}

export function TimelineRow({ order, party, step, isLast }: TimelineRowProps) {
  const t = useOrdersText();
  const format = useOrderFormat();
  const styles = useStyles();
  const isCurrent = step.state === 'current';
  const expectedDay = step.status === 'delivered' ? order.expectedDay : null;

  function getDescription(): string | null {
    if (step.state === 'upcoming') {
      if (expectedDay) return format.weekdayDate(expectedDay);
      return party === 'buyer' ? t(`upcoming.${step.status}`) : null;
    }
    const { byName, byParty } = step.entry;
    if (party !== 'buyer')
      return byName ? t('namedActor', { name: isolateText(byName) }) : t(`actor.${byParty}`);
    return step.status === 'shipped'
      ? t('onItsWay', { city: isolateText(order.address.city) })
      : t(`reached.${step.status}`);
  }

  function getTimeLabel(): string | null {
    if (step.state !== 'upcoming') return format.dateTime(step.entry.at);
    return expectedDay && format.expectedDay(expectedDay);
  }

  return (
    <Row role="listitem" aria-current={isCurrent ? 'step' : undefined} gap="md" align="stretch">
      <TimelineMarker step={step} isLast={isLast} />
      <Stack flex gap="none" style={!isLast && styles.spaced}>
        <Row wrap gap="none" justify="between">
          <Text
            weight={step.state === 'upcoming' ? 'medium' : 'bold'}
            tone={step.state === 'upcoming' ? 'muted' : 'text'}
          >
            {format.status(step.status)}
          </Text>
          <Text
            variant="caption"
            weight={isCurrent ? 'bold' : 'regular'}
            tone={isCurrent ? 'text' : 'secondary'}
          >
            {getTimeLabel()}
          </Text>
        </Row>
        <Text variant="small" tone="muted">
          {getDescription()}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  spaced: { minHeight: spacing.hero, paddingBottom: spacing.md },
}));
