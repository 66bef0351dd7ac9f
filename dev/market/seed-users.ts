import { USER_COLUMNS } from '@nahar/server/accounts/users';
import type { ServerContext } from '@nahar/server/platform/context';
import type { User } from '@nahar/shared/accounts/types';
import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import type { NotNull } from 'kysely';
import type { Random } from '../seeded-random';
import { createBackdatedColumns, getDateDaysAgo } from './backdating';
import { TEST_ACCOUNTS, type DemoAccount } from './test-accounts';

export type DemoUsers = Record<keyof typeof TEST_ACCOUNTS, User> & { otherBuyers: User[] };

const GIVEN_NAMES = [
  'محمد',
  'علي',
  'حسين',
  'مصطفى',
  'عمر',
  'كرار',
  'سجاد',
  'يوسف',
  'آزاد',
  'مرتضى',
  'سيف',
  'ليث',
  'فاطمة',
  'نور',
  'سارة',
  'رقية',
  'هدى',
  'شيرين',
];
const FATHER_NAMES = [
  'عبد الله',
  'جبار',
  'صالح',
  'مهدي',
  'خالد',
  'عباس',
  'ناصر',
  'حميد',
  'إبراهيم',
  'رشيد',
  'فاضل',
  'عادل',
  'سلمان',
  'طارق',
];

const ACCOUNT_AGE_DAYS = 200;
/** Three buyers in every governorate, and more in the two largest cities. */
const BUYER_GOVERNORATES = [
  ...GOVERNORATES,
  ...GOVERNORATES,
  ...GOVERNORATES,
  ...Array<Governorate>(24).fill('baghdad'),
  ...Array<Governorate>(8).fill('basra'),
];

function insertUser(
  { database }: ServerContext,
  { phone, name, governorate }: DemoAccount,
  role: User['role'] = 'buyer',
): Promise<User> {
  return database
    .insertInto('users')
    .values({ ...createBackdatedColumns(getDateDaysAgo(ACCOUNT_AGE_DAYS)), phone, name, governorate, role })
    .returning(USER_COLUMNS)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow();
}

function generateName(random: Random): string {
  return `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FATHER_NAMES)}`;
}

/** Inserts a user with a generated name and the next patterned phone number. */
export async function insertGeneratedUser(
  context: ServerContext,
  random: Random,
  governorate: Governorate,
): Promise<User> {
  const { userCount } = await context.database
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('userCount'))
    .executeTakeFirstOrThrow();
  const phone = `+964780${String(userCount).padStart(7, '0')}`;
  return insertUser(context, { phone, name: generateName(random), governorate });
}

export async function seedUsers(context: ServerContext, random: Random): Promise<DemoUsers> {
  const users: DemoUsers = {
    buyer: await insertUser(context, TEST_ACCOUNTS.buyer),
    owner: await insertUser(context, TEST_ACCOUNTS.owner),
    staff: await insertUser(context, TEST_ACCOUNTS.staff),
    admin: await insertUser(context, TEST_ACCOUNTS.admin, 'admin'),
    otherBuyers: [],
  };
  for (const governorate of BUYER_GOVERNORATES)
    users.otherBuyers.push(await insertGeneratedUser(context, random, governorate));
  return users;
}
