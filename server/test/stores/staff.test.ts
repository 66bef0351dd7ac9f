import { STORE_LIMITS } from '@nahar/shared/stores/limits';
import { describe, expect, test } from 'vitest';
import { createPhone } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

const ORDERS_ONLY = { orders: true, products: false, chat: false, reports: false };

function sendInvitation(store, phone) {
  return store.owner.request('POST', `/stores/${store.id}/staff`, { phone, perms: { orders: true } });
}

async function createInvitation() {
  const [store, user] = [await server.createStore(), await server.createUser()];
  return { store, user, member: (await sendInvitation(store, user.phone)).body };
}

async function getOrderListStatus(user, store) {
  return (await user.request('GET', `/stores/${store.id}/orders`)).status;
}

describe('an invitation', () => {
  test('grants its permissions only once it is accepted', async () => {
    const { store, user } = await createInvitation();
    expect(await getOrderListStatus(user, store)).toBe(403);
    await user.post(`/stores/${store.id}/staff/accept`);
    expect(await getOrderListStatus(user, store)).toBe(200);
  });

  test('does not reveal that the number has an account', async () => {
    const { store, member } = await createInvitation();
    expect((await store.owner.get(`/stores/${store.id}/staff`)).items).toEqual([
      { ...member, userId: null, name: null },
    ]);
  });

  test('notifies an existing user', async () => {
    const { store, user } = await createInvitation();
    expect((await user.get('/notifications')).items).toMatchObject([
      { type: 'staff_invited', storeId: store.id },
    ]);
  });

  test('is listed for a number that signs up later', async () => {
    const [store, phone] = [await server.createStore(), createPhone()];
    await sendInvitation(store, phone.replace('+964', '0'));
    const user = await server.createUser({ phone });
    expect((await user.get('/me/stores')).items).toMatchObject([
      { store: { id: store.id }, role: 'invited', perms: ORDERS_ONLY },
    ]);
  });

  test('cannot be accepted by another user', async () => {
    const { store } = await createInvitation();
    const otherUser = await server.createUser();
    expect((await otherUser.request('POST', `/stores/${store.id}/staff/accept`)).code).toBe('not_found');
  });

  test('cannot be accepted once it is withdrawn', async () => {
    const { store, user, member } = await createInvitation();
    await store.owner.delete(`/stores/${store.id}/staff/${member.id}`);
    expect((await user.request('POST', `/stores/${store.id}/staff/accept`)).code).toBe('not_found');
  });

  test('is deleted when it is declined', async () => {
    const { store, user } = await createInvitation();
    await user.post(`/stores/${store.id}/staff/decline`);
    expect((await store.owner.get(`/stores/${store.id}/staff`)).items).toEqual([]);
  });

  test('is rejected for the owner and for an invited number', async () => {
    const { store, user } = await createInvitation();
    for (const { phone } of [store.owner, user])
      expect((await sendInvitation(store, phone)).code).toBe('already_member');
  });

  test('is rejected beyond the staff limit', async () => {
    const store = await server.createStore();
    const members = Array.from({ length: STORE_LIMITS.staffCount }, () => ({
      storeId: store.id,
      phone: createPhone(),
      perms: ORDERS_ONLY,
    }));
    await server.database.insertInto('staffMembers').values(members).execute();
    const { body } = await sendInvitation(store, createPhone());
    expect(body.error.details).toEqual({ limit: 'staffCount', max: STORE_LIMITS.staffCount });
  });
});

describe('a staff member', () => {
  async function createMember() {
    const store = await server.createStore();
    const staff = await server.createStaff(store, ['orders']);
    return { store, staff, memberPath: `/stores/${store.id}/staff/${staff.memberId}` };
  }

  test('loses a revoked permission on the next request', async () => {
    const { store, staff, memberPath } = await createMember();
    await store.owner.patch(memberPath, { perms: { chat: true } });
    expect(await getOrderListStatus(staff, store)).toBe(403);
  });

  test('cannot change their own permissions', async () => {
    const { staff, memberPath } = await createMember();
    expect((await staff.request('PATCH', memberPath, { perms: { reports: true } })).code).toBe('forbidden');
    expect((await staff.get('/me/stores')).items[0].perms).toEqual(ORDERS_ONLY);
  });

  test("cannot be removed through another owner's store", async () => {
    const { store, staff } = await createMember();
    const otherStore = await server.createStore();
    const { code } = await otherStore.owner.request(
      'DELETE',
      `/stores/${otherStore.id}/staff/${staff.memberId}`,
    );
    expect(code).toBe('not_found');
    expect(await getOrderListStatus(staff, store)).toBe(200);
  });

  test('can leave the store', async () => {
    const { store, staff } = await createMember();
    await staff.post(`/stores/${store.id}/staff/decline`);
    expect(await getOrderListStatus(staff, store)).toBe(403);
  });

  test('receives account:changed when removed', async () => {
    const { store, staff, memberPath } = await createMember();
    const socket = await staff.connectSocket();
    await store.owner.delete(memberPath);
    await expect.poll(() => socket.getEvents('account:changed')).toHaveLength(1);
  });

  test("stops receiving the store's orders on an open socket when removed", async () => {
    const { store, staff, memberPath } = await createMember();
    const socket = await staff.connectSocket();
    const { order: orderBeforeRemoval } = await server.createOrder({ store });
    await store.owner.delete(memberPath);
    await server.createOrder({ store });
    // Events arrive in order, so the user's own purchase marks the end of what was sent.
    const { order: ownOrder } = await server.createOrder({ buyer: staff });
    await expect
      .poll(() => socket.getEvents('order:status').map(({ orderId }) => orderId))
      .toEqual([orderBeforeRemoval.id, ownOrder.id]);
  });
});
