import { pageQuerySchema, pageSizeField } from '../api/pagination';
import { LIMITS } from '../limits';
import { photoUrlField } from '../media/photo-url-field';
import { createChoiceField, createTextField, idField, integerField, isId } from '../validation/fields';
import { encodeIssue } from '../validation/issues';
import { object, string, type InferType } from '../validation/yup';
import { CANNED_REPLY_LIMITS, CONVERSATION_TYPES, SUPPORT_PARTIES } from './types';

export const openConversationSchema = object({
  type: createChoiceField(CONVERSATION_TYPES).required(),
  /** Required with type `store`. With type `official`, selects that store's support thread. */
  storeId: idField.nullable(),
  /** Set by a store to write to a buyer who has ordered from it. */
  buyerId: idField,
});
export type OpenConversationInput = InferType<typeof openConversationSchema>;

export const conversationEventSchema = object({ conversationId: idField.required() });

export const attachmentIdsSchema = object({ productId: idField, orderId: idField });
export type AttachmentIds = InferType<typeof attachmentIdsSchema>;

export const sendMessageSchema = conversationEventSchema.concat(attachmentIdsSchema).shape({
  clientId: idField.required(),
  text: createTextField(LIMITS.messageLength)
    .default('')
    .when(['photoUrl', 'productId', 'orderId', 'cannedReplyId'], (otherContent, field) =>
      otherContent.some(Boolean) ? field : field.required(),
    ),
  photoUrl: photoUrlField,
  /** Sends that reply's question in place of `text`, followed by its automatic answer. */
  cannedReplyId: idField,
});
export type SendMessageInput = InferType<typeof sendMessageSchema>;

export const markReadSchema = conversationEventSchema.shape({ sequence: integerField.min(0).required() });
export type MarkReadInput = InferType<typeof markReadSchema>;

export const messagesQuerySchema = pageQuerySchema.shape({ after: idField });
export type MessagesQuery = InferType<typeof messagesQuerySchema>;

export const inboxQuerySchema = object({
  /** `1` for a conversation in the inbox's top group or `0` otherwise, then the id of its last message. */
  cursor: string().test(
    'cursor',
    encodeIssue('invalid'),
    (cursor) => !cursor || (/^[01]/.test(cursor) && isId(cursor.slice(1))),
  ),
  limit: pageSizeField,
});

export const supportInboxQuerySchema = inboxQuerySchema.shape({
  party: createChoiceField(SUPPORT_PARTIES).default('buyers'),
});

export const cannedReplySchema = object({
  question: createTextField(CANNED_REPLY_LIMITS.questionLength).required(),
  answer: createTextField(LIMITS.messageLength).required(),
  keywords: createTextField(CANNED_REPLY_LIMITS.keywordsLength).default(''),
});
export type CannedReplyInput = InferType<typeof cannedReplySchema>;
