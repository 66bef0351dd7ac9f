export const STORE_LIMITS = {
  aboutLength: 1_000,
  policyLength: 2_000,
  deliveryDays: 60,
  staffCount: 50,
} as const;
