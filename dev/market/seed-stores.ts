import { storePhoto } from '@nahar/server/media/store-photo';
import type { ServerContext } from '@nahar/server/platform/context';
import { recordAuditEntry } from '@nahar/server/admin/record-audit-entry';
import { applyForStore } from '@nahar/server/stores/apply-for-store';
import type { User } from '@nahar/shared/accounts/types';
import { GOVERNORATE_NAMES, type Governorate } from '@nahar/shared/geography/governorates';
import type { StoreDeliverySettings } from '@nahar/shared/stores/types';
import type { Random } from '../seeded-random';
import { createBackdatedColumns, getDateDaysAgo } from './backdating';
import { COVER_SKIES, drawCover, drawLogo, renderLicence } from './pictures/store-pictures';
import { storeSvgPhoto } from './pictures/store-svg-photo';
import { insertGeneratedUser, type DemoUsers } from './seed-users';
import { STORE_INTRODUCTIONS, STORE_POLICIES, STORE_PROFILES, type StoreProfile } from './store-profiles';

export interface DemoStore extends StoreProfile, StoreDeliverySettings {
  id: string;
  owner: User;
  isTestStore: boolean;
}

const LOGO_COLOURS = ['#FFA300', '#71AFFB', '#34D399', '#FD8F5A', '#FDE047', '#C4B5FD', '#5EEAD4'];
const OLDEST_STORE_AGE_DAYS = 190;

const APPLICATIONS: { name: string; governorates: [Governorate, ...Governorate[]] }[] = [
  { name: 'فجر الجنوب للطاقة', governorates: ['basra', 'maysan', 'dhi_qar'] },
  { name: 'الكوفة سولار', governorates: ['najaf', 'karbala'] },
];

async function storeLicence(context: ServerContext, storeName: string, owner: User): Promise<string> {
  const content = await renderLicence(storeName, owner.name ?? '');
  return storePhoto(context, { kind: 'licence', uploaderId: owner.id, content });
}

/** Delivery is cheaper and quicker in the store's own governorate. */
function generateDeliverySettings(
  random: Random,
  { governorates, homeGovernorate }: StoreProfile,
): StoreDeliverySettings {
  const remoteTerms = { feeIqd: null, days: random.getInteger(2, 4) };
  const homeTerms = { feeIqd: random.pickItem([5000, 10_000, 10_000]), days: 1 };
  return {
    governorates,
    deliveryFeeIqd: random.pickItem([12_000, 15_000, 20_000, 25_000]),
    deliveryOverrides: Object.fromEntries(
      governorates.map((governorate) => [
        governorate,
        governorate === homeGovernorate ? homeTerms : remoteTerms,
      ]),
    ),
  };
}

async function addStorePictures(context: ServerContext, stores: DemoStore[]): Promise<void> {
  const coverUrls = await Promise.all(
    COVER_SKIES.map((sky) => storeSvgPhoto(context, 'cover', drawCover(sky))),
  );
  const updates = stores.map(async ({ id, name, glyph, owner }, index) => {
    const logo = drawLogo(glyph, LOGO_COLOURS[index % LOGO_COLOURS.length] ?? '');
    const pictureUrls = {
      logoUrl: await storeSvgPhoto(context, 'logo', logo),
      licencePhotoUrl: await storeLicence(context, name, owner),
      coverUrl: coverUrls[index % coverUrls.length],
    };
    await context.database.updateTable('stores').set(pictureUrls).where('id', '=', id).execute();
  });
  await Promise.all(updates);
}

export async function seedStores(
  context: ServerContext,
  random: Random,
  users: DemoUsers,
): Promise<DemoStore[]> {
  const stores: DemoStore[] = [];
  for (const [index, profile] of STORE_PROFILES.entries()) {
    const { name, verified, homeGovernorate, location } = profile;
    const isTestStore = index === 0;
    const owner = isTestStore ? users.owner : await insertGeneratedUser(context, random, homeGovernorate);
    const deliverySettings = generateDeliverySettings(random, profile);
    const backdatedColumns = createBackdatedColumns(getDateDaysAgo(OLDEST_STORE_AGE_DAYS - index));
    const { id } = await context.database
      .insertInto('stores')
      .values({
        ...backdatedColumns,
        ...deliverySettings,
        submittedAt: backdatedColumns.createdAt,
        name,
        verified,
        status: 'approved',
        ownerId: owner.id,
        contactPhone: owner.phone,
        about: `${random.pickItem(STORE_INTRODUCTIONS)} معرضنا في ${GOVERNORATE_NAMES[homeGovernorate].ar}، ${location}.`,
        policy: random.pickItem(STORE_POLICIES),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEntry(context, { actorId: users.admin.id, action: 'store_approved', storeId: id });
    if (verified)
      await recordAuditEntry(context, { actorId: users.admin.id, action: 'store_verified', storeId: id });
    stores.push({ ...profile, ...deliverySettings, id, owner, isTestStore });
  }
  await addStorePictures(context, stores);
  return stores;
}

/** Gives the test store the orders-only test account and one more member of staff. */
export async function seedStaff(
  context: ServerContext,
  random: Random,
  storeId: string,
  users: DemoUsers,
): Promise<void> {
  const salesperson = await insertGeneratedUser(context, random, 'baghdad');
  const members = [
    { user: users.staff, perms: { orders: true, products: false, chat: false, reports: false } },
    { user: salesperson, perms: { orders: false, products: true, chat: true, reports: false } },
  ];
  await context.database
    .insertInto('staffMembers')
    .values(members.map(({ user, perms }) => ({ storeId, userId: user.id, phone: user.phone, perms })))
    .execute();
}

export async function seedApplications(context: ServerContext, random: Random): Promise<void> {
  for (const { name, governorates } of APPLICATIONS) {
    const owner = await insertGeneratedUser(context, random, governorates[0]);
    const licencePhotoUrl = await storeLicence(context, name, owner);
    await applyForStore(context, owner.id, {
      name,
      governorates,
      licencePhotoUrl,
      contactPhone: owner.phone,
      deliveryFeeIqd: 15_000,
    });
  }
}
