import type { StoreSettingsInput } from '@nahar/shared/stores/schemas';
import { canRenameStore } from '@nahar/shared/stores/status';
import type { DeliveryOverrides, StoreDeliverySettings } from '@nahar/shared/stores/types';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { assertPhotosUsable } from '../media/assert-photos-usable';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { lockOwnedStore, updateStore, type PrivateStore } from './store-rows';

const PHOTO_FIELDS = [
  { kind: 'logo', field: 'logoUrl' },
  { kind: 'cover', field: 'coverUrl' },
] as const;

/** Keeps the overrides that set a value for a governorate that the store serves. */
function pruneOverrides(
  overrides: DeliveryOverrides,
  governorates: StoreDeliverySettings['governorates'],
): DeliveryOverrides {
  const prunedOverrides: DeliveryOverrides = {};
  for (const governorate of governorates) {
    const override = overrides[governorate];
    if (override && (override.feeIqd !== null || override.days !== null))
      prunedOverrides[governorate] = override;
  }
  return prunedOverrides;
}

export function updateStoreSettings(
  context: ServerContext,
  ownerId: string,
  storeId: string,
  input: StoreSettingsInput,
): Promise<PrivateStore> {
  return runTransaction(context, async (transaction) => {
    const store = await lockOwnedStore(transaction, storeId, ownerId);
    for (const { kind, field } of PHOTO_FIELDS) {
      await assertPhotosUsable(transaction, {
        userId: ownerId,
        kind,
        field,
        urls: [input[field]],
        currentUrls: [store[field]],
      });
    }
    if (input.name !== undefined && input.name !== store.name) {
      if (!canRenameStore(store))
        throw new ApiError('forbidden', 'A pending or verified store cannot be renamed');
      await recordAuditEntry(transaction, {
        actorId: ownerId,
        action: 'store_renamed',
        storeId,
        label: store.name,
      });
    }
    const deliveryOverrides = pruneOverrides(
      input.deliveryOverrides ?? store.deliveryOverrides,
      input.governorates ?? store.governorates,
    );
    return updateStore(transaction, storeId, { ...input, deliveryOverrides });
  });
}
