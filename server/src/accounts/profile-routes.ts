import { addressSchema, pushTokenSchema, updateUserSchema } from '@nahar/shared/accounts/schemas';
import { defineRoute } from '../platform/http/route';
import { requireSession, requireUser } from './access';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './addresses';
import { registerPushToken } from './sessions';
import { updateUser } from './users';

export const profileRoutes = [
  defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Read the profile',
    access: requireUser,
    handle: async (_context, { actor }) => actor,
  }),
  defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile',
    access: requireUser,
    body: updateUserSchema,
    handle: (context, { actor, body }) => updateUser(context, actor, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/push-tokens',
    summary: "Register this device's push token until it signs out",
    access: requireSession,
    body: pushTokenSchema,
    handle: (context, { actor, body }) => registerPushToken(context, actor.sessionId, body.token),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/addresses',
    summary: 'List saved addresses',
    access: requireUser,
    handle: async (context, { actor }) => ({
      items: await listAddresses(context, actor.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/addresses',
    summary: 'Save an address',
    access: requireUser,
    body: addressSchema,
    handle: (context, { actor, body }) => addAddress(context, actor.id, body),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/me/addresses/:id',
    summary: 'Replace a saved address',
    access: requireUser,
    body: addressSchema,
    handle: (context, { actor, params, body }) =>
      updateAddress(context, { ...body, id: params.id, userId: actor.id }),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/me/addresses/:id',
    summary: 'Delete a saved address',
    access: requireUser,
    handle: (context, { actor, params }) => deleteAddress(context, actor.id, params.id),
  }),
];
