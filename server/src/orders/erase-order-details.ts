import type { ServerContext } from '../platform/context';

/** Removes what identifies a buyer from their ended orders. The governorate stays for the store's reports. */
export async function eraseEndedOrderDetails({ database }: ServerContext, buyerId: string): Promise<void> {
  await database
    .updateTable('orders')
    .set({ city: '', addressDetails: '', phone: null, note: '', reason: null })
    .where('buyerId', '=', buyerId)
    .where('endedAt', 'is not', null)
    .where('phone', 'is not', null)
    .execute();
}
