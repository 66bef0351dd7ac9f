import type { FirstStepsProgress } from '@nahar/shared/stores/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';

export async function getFirstSteps(
  { database }: ServerContext,
  storeId: string,
): Promise<FirstStepsProgress> {
  const store = await database
    .selectFrom('stores')
    .select([
      'logoUrl',
      'policy',
      'deliveryOverrides',
      sql<boolean>`exists (select from products where store_id = stores.id)`.as('hasProducts'),
      sql<boolean>`exists (select from staff_members where store_id = stores.id)`.as('hasStaff'),
      sql<boolean>`exists (select from orders where store_id = stores.id)`.as('hasOrders'),
    ])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  return {
    hasOrders: store.hasOrders,
    completed: {
      product: store.hasProducts,
      logo: store.logoUrl !== null,
      deliveryDays: Object.values(store.deliveryOverrides).some(({ days }) => days !== null),
      policy: store.policy !== '',
      staff: store.hasStaff,
    },
  };
}
