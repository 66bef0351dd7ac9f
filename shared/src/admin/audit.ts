import type { StorePermissions } from '../stores/types';

export const AUDIT_GROUPS = ['stores', 'moderation', 'staff', 'content'] as const;
export type AuditGroup = (typeof AUDIT_GROUPS)[number];

export const AUDIT_ACTIONS = {
  stores: [
    'store_approved',
    'store_rejected',
    'store_suspended',
    'store_reinstated',
    'store_verified',
    'store_unverified',
    'store_renamed',
    'store_transferred',
    'store_closed',
  ],
  moderation: [
    'product_hidden',
    'product_restored',
    'review_hidden',
    'review_restored',
    'order_ended',
    'buyer_blocked',
    'buyer_unblocked',
  ],
  staff: ['staff_invited', 'staff_joined', 'staff_declined', 'staff_left', 'staff_changed', 'staff_removed'],
  content: [
    'answer_created',
    'answer_updated',
    'answer_deleted',
    'course_created',
    'course_updated',
    'course_deleted',
    'lesson_created',
    'lesson_updated',
    'lesson_deleted',
  ],
} as const satisfies Record<AuditGroup, readonly string[]>;

export type AuditAction = (typeof AUDIT_ACTIONS)[AuditGroup][number];

export interface AuditUser {
  id: string;
  name: string | null;
  deleted: boolean;
}

export interface AuditEntry {
  id: string;
  action: AuditAction;
  actor: AuditUser;
  /** The buyer, owner or staff member concerned. Null for an invited number that had no account. */
  subjectUser: AuditUser | null;
  storeId: string | null;
  storeName: string | null;
  /** What the action was about: a title, an order number or a store's previous name. */
  label: string | null;
  /** The permissions after a staff change. */
  perms: StorePermissions | null;
  reason: string | null;
  createdAt: string;
}
