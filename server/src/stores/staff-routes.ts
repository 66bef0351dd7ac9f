import { inviteStaffSchema, removeStaffSchema, updateStaffSchema } from '@nahar/shared/stores/schemas';
import { requireUser } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { requireStore } from './access';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { inviteStaff, removeStaff, updateStaff } from './manage-staff';
import { listStaff } from './select-staff';

export const staffRoutes = [
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/staff',
    summary: "List the store's staff and invitations",
    access: requireStore('owner'),
    handle: async (context, { params }) => ({
      items: await listStaff(context, params.storeId),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/staff',
    summary: 'Invite a phone number to the staff',
    access: requireStore('owner'),
    body: inviteStaffSchema,
    handle: (context, { actor, params, body }) => inviteStaff(context, actor, params.storeId, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/staff/accept',
    summary: 'Accept an invitation',
    access: requireUser,
    handle: (context, { actor, params }) => acceptInvitation(context, actor, params.storeId),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/staff/decline',
    summary: 'Decline an invitation, or leave the staff',
    access: requireUser,
    handle: (context, { actor, params }) => declineInvitation(context, actor, params.storeId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/stores/:storeId/staff/:memberId',
    summary: "Replace a staff member's permissions",
    access: requireStore('owner'),
    body: updateStaffSchema,
    handle: (context, { actor, params, body }) => updateStaff(context, actor.id, params, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/stores/:storeId/staff/:memberId',
    summary: 'Remove a staff member, or withdraw an invitation',
    access: requireStore('owner'),
    body: removeStaffSchema,
    handle: (context, { actor, params, body }) => removeStaff(context, actor.id, params, body.reason),
  }),
];
