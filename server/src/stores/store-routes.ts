import {
  storeApplicationSchema,
  storeDirectoryQuerySchema,
  storeSettingsSchema,
} from '@nahar/shared/stores/schemas';
import { allowGuestOrUser, requireUser } from '../accounts/access';
import { allowAnyone, defineRoute } from '../platform/http/route';
import { requireStore } from './access';
import { applyForStore, resubmitApplication } from './apply-for-store';
import { closeStore } from './close-store';
import { getFirstSteps } from './get-first-steps';
import { getStore } from './get-store';
import { listMemberships } from './list-memberships';
import { listStores } from './list-stores';
import { updateStoreSettings } from './update-store-settings';

export const storeRoutes = [
  defineRoute({
    method: 'GET',
    path: '/stores',
    summary: 'List approved stores, verified and best rated first',
    access: allowAnyone,
    query: storeDirectoryQuerySchema,
    handle: (context, { query }) => listStores(context, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId',
    summary: 'Read a store',
    access: allowGuestOrUser,
    handle: (context, { actor, params }) => getStore(context, actor, params.storeId),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/stores',
    summary: 'List the stores that the user owns, works at or is invited to',
    access: requireUser,
    handle: async (context, { actor }) => ({
      items: await listMemberships(context, actor),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores',
    summary: 'Apply to open a store',
    access: requireUser,
    body: storeApplicationSchema,
    handle: (context, { actor, body }) => applyForStore(context, actor.id, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/stores/:storeId/application',
    summary: 'Correct and resubmit a rejected application',
    access: requireStore('owner'),
    body: storeApplicationSchema,
    handle: (context, { actor, params, body }) =>
      resubmitApplication(context, actor.id, params.storeId, body),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/stores/:storeId',
    summary: "Change the store's settings",
    access: requireStore('owner'),
    body: storeSettingsSchema,
    handle: (context, { actor, params, body }) =>
      updateStoreSettings(context, actor.id, params.storeId, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/first-steps',
    summary: "Read which of a new store's first steps are complete",
    access: requireStore('owner'),
    handle: (context, { params }) => getFirstSteps(context, params.storeId),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/close',
    summary: 'Close a store that has no open order',
    access: requireStore('owner'),
    handle: (context, { actor, params }) => closeStore(context, actor.id, params.storeId),
  }),
];
