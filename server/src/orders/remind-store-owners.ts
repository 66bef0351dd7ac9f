import { toBaghdadTime } from '@nahar/shared/dates/baghdad-time';
import type { Language } from '@nahar/shared/language';
import { sql, type NotNull } from 'kysely';
import type { ServerContext } from '../platform/context';
import { callGateway } from '../platform/gateways';
import { defineJob } from '../platform/jobs/job';

const PENDING_THRESHOLD_MINUTES = 30;
const REMINDER_INTERVAL_MINUTES = 60;
const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 21;

function subtractMinutes(time: Date, minutes: number): string {
  return new Date(time.getTime() - minutes * 60_000).toISOString();
}

function listOwnersWithOverdueOrders({ database }: ServerContext, now: Date) {
  return database
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .innerJoin('users', 'users.id', 'stores.ownerId')
    .select(({ fn }) => [
      'orders.storeId',
      'users.phone',
      'users.language',
      fn.countAll<number>().as('orderCount'),
    ])
    .where('orders.status', '=', sql.lit('pending'))
    .where('orders.createdAt', '<=', subtractMinutes(now, PENDING_THRESHOLD_MINUTES))
    .groupBy(['orders.storeId', 'users.id'])
    .$narrowType<{ phone: NotNull }>()
    .execute();
}

/** Records a reminder unless the store had one within the interval. Only one concurrent caller succeeds. */
async function claimReminder({ database }: ServerContext, storeId: string, now: Date): Promise<boolean> {
  const sentAt = now.toISOString();
  const claim = await database
    .insertInto('orderReminders')
    .values({ storeId, sentAt })
    .onConflict((conflict) =>
      conflict
        .column('storeId')
        .doUpdateSet({ sentAt })
        .where('orderReminders.sentAt', '<=', subtractMinutes(now, REMINDER_INTERVAL_MINUTES)),
    )
    .returning('storeId')
    .executeTakeFirst();
  return claim !== undefined;
}

function composeReminderText(orderCount: number, language: Language): string {
  return language === 'ar'
    ? `نهار: طلبات تنتظر تأكيد متجرك: ${orderCount}. افتح التطبيق للرد عليها.`
    : `Nahar: orders waiting for your store to confirm: ${orderCount}. Open the app to answer them.`;
}

/** Sends an SMS about pending orders, since a closed app may receive no push. */
export async function remindStoreOwners(context: ServerContext, now: Date): Promise<void> {
  const hour = toBaghdadTime(now).hour();
  if (hour < DAYTIME_START_HOUR || hour >= DAYTIME_END_HOUR) return;

  for (const { storeId, phone, language, orderCount } of await listOwnersWithOverdueOrders(context, now)) {
    if (!(await claimReminder(context, storeId, now))) continue;
    try {
      await callGateway(() =>
        context.gateways.sms.send({ to: phone, text: composeReminderText(orderCount, language) }),
      );
    } catch (error) {
      // The claim stays: a gateway that timed out may still deliver the message.
      context.log.error({ err: error, storeId }, 'order reminder could not be sent');
    }
  }
}

export const remindStoreOwnersJob = defineJob({
  name: 'remind-store-owners',
  schedule: '* * * * *',
  run: (context) => remindStoreOwners(context, new Date()),
});
