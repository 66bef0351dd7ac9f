import { offerTransferSchema } from '@nahar/shared/stores/schemas';
import { requireUser } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { requireStore } from './access';
import { acceptTransfer, declineTransfer, offerTransfer, withdrawTransfer } from './transfer-store';

export const transferRoutes = [
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/transfer',
    summary: 'Offer the store to a staff member',
    access: requireStore('owner'),
    body: offerTransferSchema,
    handle: (context, { actor, params, body }) =>
      offerTransfer(context, actor.id, params.storeId, body.memberId),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/stores/:storeId/transfer',
    summary: 'Withdraw the transfer offer',
    access: requireStore('owner'),
    handle: (context, { actor, params }) => withdrawTransfer(context, actor.id, params.storeId),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/transfer/accept',
    summary: 'Accept the transfer offer and become the owner',
    access: requireUser,
    handle: (context, { actor, params }) => acceptTransfer(context, actor.id, params.storeId),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/transfer/decline',
    summary: 'Decline the transfer offer',
    access: requireUser,
    handle: (context, { actor, params }) => declineTransfer(context, actor.id, params.storeId),
  }),
];
