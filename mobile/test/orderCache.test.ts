import { configureStore } from '@reduxjs/toolkit';
import { advanceCachedOrder } from '../src/api/advanceCachedOrder';
import { ordersApi } from '../src/api/ordersApi';
import { rootReducer } from '../src/store/rootReducer';
import { mockHttp } from './support/mockHttp';

const ORDER_ID = 'order-1';
const PENDING_ORDER = { id: ORDER_ID, status: 'pending', history: [{ status: 'pending' }] };

let store;

function fetchPendingOrder() {
  return store.dispatch(ordersApi.endpoints.getOrder.initiate(ORDER_ID, { forceRefetch: true }));
}

function receiveEvents(statuses) {
  for (const status of statuses) store.dispatch(advanceCachedOrder({ orderId: ORDER_ID, status, at: '' }));
}

function getTimeline() {
  const { data: order } = ordersApi.endpoints.getOrder.select(ORDER_ID)(store.getState());
  return order.history.map((entry) => entry.status);
}

jest.useFakeTimers();

beforeEach(async () => {
  mockHttp(() => [200, PENDING_ORDER]);
  store = configureStore({
    reducer: rootReducer,
    middleware: (getDefault) => getDefault().concat(ordersApi.middleware),
  });
  await fetchPendingOrder();
});

test('a repeated event adds one step', () => {
  receiveEvents(['confirmed', 'confirmed']);
  expect(getTimeline()).toEqual(['pending', 'confirmed']);
});

test('a late event does not move the timeline back', () => {
  receiveEvents(['shipped', 'confirmed']);
  expect(getTimeline()).toEqual(['pending', 'shipped']);
});

test('a response older than an event does not move the timeline back', async () => {
  const slowResponse = fetchPendingOrder();
  receiveEvents(['confirmed']);
  await slowResponse;
  expect(getTimeline()).toEqual(['pending', 'confirmed']);
});
