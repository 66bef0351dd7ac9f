import { formatTimeAgo } from '@nahar/shared/dates/format-date';
import { isOrderOpen } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { useEffect, useState } from 'react';
import { Text } from '../../../../components';
import { useFormat, useLanguage } from '../../../../i18n';

const TICK_INTERVAL_MS = 30_000;
const OVERDUE_AFTER_MS = 30 * 60_000;

/** How long an open order has waited, highlighted when it is pending for too long; else when it was placed. */
export function WaitingTime({ order: { status, createdAt } }: { order: Order }) {
  const format = useFormat();
  const language = useLanguage();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const isOverdue = status === 'pending' && nowMs - Date.parse(createdAt) > OVERDUE_AFTER_MS;
  return (
    <Text variant="caption" tone={isOverdue ? 'warning' : 'muted'} weight={isOverdue ? 'bold' : 'regular'}>
      {isOrderOpen(status) ? formatTimeAgo(createdAt, language, nowMs) : format.dateTime(createdAt)}
    </Text>
  );
}
