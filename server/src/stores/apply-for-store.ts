import type { StoreApplicationInput } from '@nahar/shared/stores/schemas';
import { listAdminIds } from '../accounts/admin-role';
import { emitAccountChanged, lockUser } from '../accounts/users';
import { assertPhotosUsable } from '../media/assert-photos-usable';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { assertOwnsNoStore } from './assert-owns-no-store';
import { notifyAboutStore } from './notify-about-store';
import { lockOwnedStore, STORE_COLUMNS, updateStore, type PrivateStore } from './store-rows';

const LICENCE_PHOTO = { kind: 'licence', field: 'licencePhotoUrl' } as const;

export function applyForStore(
  context: ServerContext,
  ownerId: string,
  input: StoreApplicationInput,
): Promise<PrivateStore> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, ownerId);
    await assertOwnsNoStore(transaction, ownerId);
    await assertPhotosUsable(transaction, {
      ...LICENCE_PHOTO,
      userId: ownerId,
      urls: [input.licencePhotoUrl],
    });
    const store = await transaction.database
      .insertInto('stores')
      .values({ ...input, ownerId })
      .returning(STORE_COLUMNS)
      .executeTakeFirstOrThrow();
    await notifyAboutStore(transaction, await listAdminIds(transaction), 'application_received', store);
    emitAccountChanged(transaction, [ownerId]);
    return store;
  });
}

/** A pending application cannot be edited, so an admin always decides on the licence that they saw. */
export function resubmitApplication(
  context: ServerContext,
  ownerId: string,
  storeId: string,
  input: StoreApplicationInput,
): Promise<PrivateStore> {
  return runTransaction(context, async (transaction) => {
    const { status, licencePhotoUrl } = await lockOwnedStore(transaction, storeId, ownerId);
    if (status !== 'rejected')
      throw new ApiError('invalid_move', `An application with status ${status} cannot be resubmitted`, {
        status,
      });
    await assertPhotosUsable(transaction, {
      ...LICENCE_PHOTO,
      userId: ownerId,
      urls: [input.licencePhotoUrl],
      currentUrls: [licencePhotoUrl],
    });
    const store = await updateStore(transaction, storeId, {
      ...input,
      status: 'pending',
      statusReason: null,
      verified: false,
      submittedAt: new Date().toISOString(),
    });
    await notifyAboutStore(transaction, await listAdminIds(transaction), 'application_received', store);
    return store;
  });
}
