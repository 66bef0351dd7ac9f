import type { Address, DeliveryAddress } from '@nahar/shared/accounts/types';
import { LIMITS } from '@nahar/shared/limits';
import { createNotFoundError, createSizeError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { lockUser } from './users';

export function listAddresses({ database }: ServerContext, userId: string): Promise<Address[]> {
  return database
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
}

/** Saving an address that the user already has returns the saved one, so a retry adds nothing. */
export function addAddress(
  context: ServerContext,
  userId: string,
  address: DeliveryAddress,
): Promise<Address> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const savedAddresses = await listAddresses(transaction, userId);
    const duplicate = savedAddresses.find(
      ({ governorate, city, details }) =>
        governorate === address.governorate && city === address.city && details === address.details,
    );
    if (duplicate) return duplicate;
    if (savedAddresses.length >= LIMITS.savedAddressCount)
      throw createSizeError('savedAddressCount', LIMITS.savedAddressCount);
    return transaction.database
      .insertInto('addresses')
      .values({ ...address, userId })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function updateAddress(
  { database }: ServerContext,
  { id, userId, ...address }: Address,
): Promise<Address> {
  return database
    .updateTable('addresses')
    .set(address)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('Address'));
}

export async function deleteAddress(
  { database }: ServerContext,
  userId: string,
  addressId: string,
): Promise<void> {
  await database
    .deleteFrom('addresses')
    .where('id', '=', addressId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Address'));
}
