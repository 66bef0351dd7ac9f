import type { Message, OrderAttachment } from '@nahar/shared/chat/types';
import { getTextDirection } from '@nahar/shared/text/bidi';
import type { ReactNode } from 'react';
import { Row, Stack, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { MessageContent } from '../../../store/chatDraftsSlice';
import { createStyles, useDirection } from '../../../theme';
import { OrderAttachmentCard, ProductAttachmentCard, UnavailableProductCard } from './AttachmentCards';
import { MessagePhoto } from './MessagePhoto';

const ATTACHMENT_BUBBLE_WIDTH = 296;

interface BubbleProps {
  content: MessageContent & Partial<Pick<Message, 'productUnavailable'>>;
  isOwn: boolean;
  footer: ReactNode;
  onOpenOrder?: (order: OrderAttachment) => void;
}

export function Bubble({ content, isOwn, footer, onOpenOrder }: BubbleProps) {
  const { text, photoUrl, product, productUnavailable, order } = content;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { direction } = useDirection();
  const hasAttachment = Boolean(photoUrl ?? product ?? order ?? productUnavailable);
  const textAlignment = (getTextDirection(text) ?? direction) === direction ? 'start' : 'end';

  return (
    <Stack
      role="article"
      gap="xs"
      style={[styles.bubble, isOwn ? styles.own : styles.incoming, hasAttachment && styles.wide]}
    >
      {order && <OrderAttachmentCard order={order} onOpen={onOpenOrder} />}
      {product && (
        <ProductAttachmentCard
          product={product}
          onPress={() => navigation.navigate('Product', { productId: product.id })}
        />
      )}
      {productUnavailable && <UnavailableProductCard />}
      {photoUrl ? <MessagePhoto url={photoUrl} /> : null}
      {text ? (
        <Text selectable userText align={textAlignment} style={styles.inset}>
          {text}
        </Text>
      ) : null}
      <Row gap="xs" justify="end" style={styles.inset}>
        {footer}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  bubble: {
    maxWidth: '88%',
    padding: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: radius.xs, backgroundColor: colors.divider },
  incoming: { alignSelf: 'flex-start', borderTopStartRadius: radius.xs, backgroundColor: colors.card },
  wide: { width: ATTACHMENT_BUBBLE_WIDTH },
  inset: { paddingHorizontal: spacing.xs },
}));
