import type { ServerContext } from '@nahar/server/platform/context';
import { acquireAdvisoryLock, runTransaction } from '@nahar/server/platform/database/transaction';
import { createSeededRandom } from '../seeded-random';
import { seedChats } from './seed-chats';
import { seedOrders } from './seed-orders';
import { seedProducts } from './seed-products';
import { seedReviews } from './seed-reviews';
import { seedApplications, seedStaff, seedStores } from './seed-stores';
import { seedUsers } from './seed-users';

const RANDOM_SEED = 20_260_585;

async function insertDemoMarket(context: ServerContext): Promise<void> {
  const random = createSeededRandom(RANDOM_SEED);
  const users = await seedUsers(context, random);
  const stores = await seedStores(context, random, users);
  await seedProducts(context, random, stores);
  await seedApplications(context, random);
  for (const { id } of stores.filter(({ isTestStore }) => isTestStore)) {
    await seedStaff(context, random, id, users);
    await seedChats(context, random, id, users);
  }
  await seedOrders(context, random, stores, users);
  for (const store of stores) await seedReviews(context, random, store, users.buyer.id);
}

/** Fills a database that has no users with the demo market, in one transaction. Leaves any other alone. */
export function seedDemoMarket(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await acquireAdvisoryLock(transaction, 'seed-demo-market');
    const existingUser = await transaction.database
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (!existingUser) await insertDemoMarket(transaction);
  });
}
