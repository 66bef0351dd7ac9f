import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();

async function listEntries(store, group = '') {
  return (await admin.get(`/admin/log?storeId=${store.id}&group=${group}`)).items;
}

test('logs who decided what, when and why', async () => {
  const store = await server.createStore();
  await admin.patch(`/admin/stores/${store.id}`, { status: 'suspended', reason: 'شكاوى متكررة' });
  expect(await listEntries(store)).toMatchObject([
    {
      actor: { id: admin.id, name: admin.name },
      action: 'store_suspended',
      storeName: store.name,
      reason: 'شكاوى متكررة',
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
    },
  ]);
});

test('logs an order that an admin ends', async () => {
  const { store, order } = await server.createOrder({ status: 'shipped' });
  await admin.post(`/orders/${order.id}/status`, { status: 'undelivered', reason: 'المتجر لا يرد' });
  expect(await listEntries(store)).toMatchObject([
    { action: 'order_ended', label: String(order.number), reason: 'المتجر لا يرد' },
  ]);
});

test('logs each staff change, newest first', async () => {
  const [store, user] = [await server.createStore(), await server.createUser()];
  const path = `/stores/${store.id}/staff`;
  const member = await store.owner.post(path, { phone: user.phone, perms: { orders: true } });
  await user.post(`${path}/accept`);
  await store.owner.patch(`${path}/${member.id}`, { perms: { chat: true } });
  await store.owner.delete(`${path}/${member.id}`, { reason: 'انتهى عقده' });
  expect(await listEntries(store)).toMatchObject([
    { action: 'staff_removed', subjectUser: { id: user.id }, reason: 'انتهى عقده' },
    { action: 'staff_changed', perms: { orders: false, chat: true } },
    { action: 'staff_joined', actor: { id: user.id } },
    { action: 'staff_invited', actor: { id: store.owner.id } },
  ]);
});

test('filters by group', async () => {
  const store = await server.createStore();
  await admin.patch(`/admin/stores/${store.id}`, { verified: true });
  await store.owner.post(`/stores/${store.id}/staff`, { phone: '07801234567', perms: {} });
  expect(await listEntries(store, 'stores')).toMatchObject([{ action: 'store_verified' }]);
});

test("keeps no trace of a deleted user's name or phone", async () => {
  const [store, user] = [await server.createStore(), await server.createUser({ name: 'سجاد الموسوي' })];
  await store.owner.post(`/stores/${store.id}/staff`, { phone: user.phone, perms: {} });
  await user.post(`/stores/${store.id}/staff/accept`);
  await admin.patch(`/admin/buyers/${user.id}`, {
    orderingBlocked: true,
    reason: `${user.name} ${user.phone}`,
  });
  await user.delete('/me');
  const logText = JSON.stringify(await admin.get('/admin/log'));
  expect(logText).toContain(user.id);
  for (const identifier of [user.name, user.phone]) expect(logText).not.toContain(identifier);
});
