import type { AttachmentIds } from '@nahar/shared/chat/schemas';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useGetAttachmentsQuery } from '../../../api/chatApi';
import { usePhotoUpload } from '../../photos/usePhotoUpload';

/** The product or order that the conversation was opened from. It goes with the next message. */
export interface DraftCard extends AttachmentIds {
  onRemove: () => void;
}

export function useDraftAttachments(conversationId: string, card: DraftCard | undefined) {
  const { productId, orderId } = card ?? {};
  const [photoUrl, setPhotoUrl] = useState<string | null>(null);
  const photoUpload = usePhotoUpload({ kind: 'chat', onUploaded: setPhotoUrl });
  const cardQuery = useGetAttachmentsQuery(
    productId || orderId ? { conversationId, productId, orderId } : skipToken,
  );
  const isUploading = photoUpload.uploads.length > 0;

  return {
    content: { product: null, order: null, ...cardQuery.currentData, photoUrl },
    photoUpload,
    hasPhoto: isUploading || photoUrl !== null,
    hasCardFailed: cardQuery.isError && !cardQuery.currentData,
    isPending: isUploading || cardQuery.isLoading,
    removePhoto: () => setPhotoUrl(null),
    removeCard: () => card?.onRemove(),
  };
}
