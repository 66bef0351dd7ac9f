import type { Governorate } from '@nahar/shared/geography/governorates';

export interface DemoAccount {
  phone: string;
  name: string;
  governorate: Governorate;
}

/** The demo market's accounts to sign in with. The numbers are patterned; never send a real SMS to them. */
export const TEST_ACCOUNTS = {
  buyer: { label: 'Buyer', phone: '+9647700000001', name: 'أحمد علي', governorate: 'baghdad' },
  owner: { label: 'Store owner', phone: '+9647700000002', name: 'حيدر كاظم', governorate: 'baghdad' },
  staff: { label: 'Orders-only staff', phone: '+9647700000003', name: 'زينب حسن', governorate: 'baghdad' },
  admin: { label: 'Admin', phone: '+9647700000004', name: 'مريم جاسم', governorate: 'baghdad' },
} satisfies Record<string, DemoAccount & { label: string }>;
