import { describeNotification } from '@nahar/shared/notifications/describe-notification';
import type { AppNotification, NotificationType } from '@nahar/shared/notifications/types';
import { Badge, Card, IconDisc, Row, Stack, Text, type IconName } from '../../../components';
import { useFormat, useLanguage } from '../../../i18n';
import { useNotificationsText } from '../../../i18n/notifications';
import type { Tone } from '../../../theme';

const ICONS: Record<NotificationType, { name: IconName; tone: Tone }> = {
  order_confirmed: { name: 'check-circle-outline', tone: 'warning' },
  order_shipped: { name: 'truck-fast-outline', tone: 'info' },
  order_delivered: { name: 'package-variant-closed-check', tone: 'success' },
  order_rejected: { name: 'close-circle-outline', tone: 'error' },
  order_cancelled: { name: 'cancel', tone: 'muted' },
  order_undelivered: { name: 'truck-remove-outline', tone: 'error' },
  store_order_placed: { name: 'clipboard-text-outline', tone: 'accent' },
  store_order_cancelled: { name: 'cancel', tone: 'muted' },
  store_order_ended: { name: 'package-variant-closed-remove', tone: 'error' },
  store_approved: { name: 'store-check-outline', tone: 'success' },
  store_rejected: { name: 'note-edit-outline', tone: 'warning' },
  store_suspended: { name: 'store-off-outline', tone: 'error' },
  store_reinstated: { name: 'store-check-outline', tone: 'success' },
  store_verified: { name: 'check-decagram', tone: 'info' },
  store_unverified: { name: 'check-decagram-outline', tone: 'muted' },
  store_transfer_offered: { name: 'account-switch-outline', tone: 'accent' },
  store_transferred: { name: 'account-switch-outline', tone: 'info' },
  staff_invited: { name: 'account-plus-outline', tone: 'accent' },
  staff_removed: { name: 'account-remove-outline', tone: 'muted' },
  product_hidden: { name: 'eye-off-outline', tone: 'warning' },
  review_received: { name: 'star-outline', tone: 'warning' },
  review_replied: { name: 'message-reply-text-outline', tone: 'info' },
  application_received: { name: 'store-plus-outline', tone: 'accent' },
};

interface NotificationCardProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const t = useNotificationsText();
  const format = useFormat();
  const { title, body } = describeNotification(notification, useLanguage());

  return (
    <Card highlighted={!notification.read} onPress={onPress}>
      <Row gap="md" align="start">
        <IconDisc {...ICONS[notification.type]} />
        <Stack flex gap="xs">
          <Row align="start">
            <Text flex weight={notification.read ? 'medium' : 'bold'}>
              {title}
            </Text>
            {!notification.read && <Badge tone="accent" label={t('unread')} />}
          </Row>
          <Text variant="small" tone="secondary">
            {body}
          </Text>
          <Text variant="caption" tone="muted">
            {format.dateTime(notification.createdAt)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
