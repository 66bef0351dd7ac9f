import type { Governorate } from '../geography/governorates';

export const STORE_STATUSES = ['pending', 'approved', 'rejected', 'suspended', 'closed'] as const;
export type StoreStatus = (typeof STORE_STATUSES)[number];

export const STORE_PERMISSIONS = ['orders', 'products', 'chat', 'reports'] as const;
export type StorePermission = (typeof STORE_PERMISSIONS)[number];
export type StorePermissions = Record<StorePermission, boolean>;

/** Per-governorate terms. A null fee means the store's default fee. */
export type DeliveryOverrides = Partial<Record<Governorate, { feeIqd: number | null; days: number | null }>>;

export interface StoreDeliverySettings {
  governorates: Governorate[];
  deliveryFeeIqd: number;
  deliveryOverrides: DeliveryOverrides;
}

export interface DeliveryTerms {
  feeIqd: number;
  days: number | null;
}

export interface StoreSummary {
  id: string;
  name: string;
  verified: boolean;
  logoUrl: string | null;
  ratingAvg: number;
  ratingCount: number;
}

export interface Store extends StoreSummary, StoreDeliverySettings {
  ownerId: string;
  status: StoreStatus;
  /** Present for the owner and admins only, like `statusReason`. */
  licencePhotoUrl?: string | null;
  statusReason?: string | null;
  contactPhone: string | null;
  coverUrl: string | null;
  about: string;
  policy: string;
  createdAt: string;
}

/** One entry of `GET /me/stores`: a store that the user owns, works at or is invited to. */
export interface StoreMembership {
  store: StoreSummary & { status: StoreStatus };
  role: 'owner' | 'staff' | 'invited';
  /** All true for the owner. For an invitation, the permissions that accepting would grant. */
  perms: StorePermissions;
  transferOffered: boolean;
}

/** One entry of the public directory. */
export type StoreListing = StoreSummary & StoreDeliverySettings & Pick<Store, 'coverUrl' | 'about'>;

export interface StaffMember {
  id: string;
  storeId: string;
  phone: string;
  /** Null, like `name`, until the invitation is accepted, so it does not reveal who has an account. */
  userId: string | null;
  name: string | null;
  perms: StorePermissions;
  transferOffered: boolean;
  invitedAt: string;
}

export const FIRST_STEPS = ['product', 'logo', 'deliveryDays', 'policy', 'staff'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

export interface FirstStepsProgress {
  completed: Record<FirstStep, boolean>;
  hasOrders: boolean;
}
