import type { User } from '@nahar/shared/accounts/types';
import { cannedReplySchema } from '@nahar/shared/chat/schemas';
import type { CannedReply } from '@nahar/shared/chat/types';
import { requireAdmin } from '../accounts/access';
import { recordAuditEntry } from '../admin/record-audit-entry';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { defineRoute, type AccessRule, type Route } from '../platform/http/route';
import { requireStore } from '../stores/access';
import { createCannedReply, deleteCannedReply, listCannedReplies, updateCannedReply } from './canned-replies';

/** The admin paths have no `storeId`, which selects official support's replies. */
function getOwnerStoreId(params: { storeId?: string }): string | null {
  return params.storeId ?? null;
}

/** Runs an edit, and logs it in the same transaction when it changes official support's replies. */
function runAuditedEdit(
  context: ServerContext,
  actor: User,
  action: 'answer_created' | 'answer_updated' | 'answer_deleted',
  editReply: (transaction: ServerContext) => Promise<CannedReply>,
): Promise<CannedReply> {
  return runTransaction(context, async (transaction) => {
    const reply = await editReply(transaction);
    if (reply.scope === 'official') {
      await recordAuditEntry(transaction, { actorId: actor.id, action, label: reply.question });
    }
    return reply;
  });
}

function createEditorRoutes(prefix: '/stores/:storeId' | '/admin', access: AccessRule<User>): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: `${prefix}/canned-replies`,
      summary: 'List canned replies',
      access,
      handle: (context, { params }) => listCannedReplies(context, getOwnerStoreId(params)),
    }),
    defineRoute({
      method: 'POST',
      path: `${prefix}/canned-replies`,
      summary: 'Add a canned reply',
      access,
      body: cannedReplySchema,
      handle: (context, { actor, params, body }) =>
        runAuditedEdit(context, actor, 'answer_created', (transaction) =>
          createCannedReply(transaction, getOwnerStoreId(params), body),
        ),
    }),
    defineRoute({
      method: 'PUT',
      path: `${prefix}/canned-replies/:replyId`,
      summary: 'Replace a canned reply',
      access,
      body: cannedReplySchema,
      handle: (context, { actor, params, body }) =>
        runAuditedEdit(context, actor, 'answer_updated', (transaction) =>
          updateCannedReply(transaction, getOwnerStoreId(params), params.replyId, body),
        ),
    }),
    defineRoute({
      method: 'DELETE',
      path: `${prefix}/canned-replies/:replyId`,
      summary: 'Delete a canned reply',
      access,
      handle: (context, { actor, params }) =>
        runAuditedEdit(context, actor, 'answer_deleted', (transaction) =>
          deleteCannedReply(transaction, getOwnerStoreId(params), params.replyId),
        ),
    }),
  ];
}

export const cannedReplyRoutes = [
  ...createEditorRoutes('/stores/:storeId', requireStore('chat')),
  ...createEditorRoutes('/admin', requireAdmin),
];
