import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import '../src/api/adminApi';
import { baseApi } from '../src/api/baseApi';
import '../src/api/catalogueApi';
import '../src/api/ordersApi';
import '../src/api/storeProductsApi';
import '../src/api/storesApi';
import { rootReducer } from '../src/store/rootReducer';
import { mockHttp } from './support/mockHttp';

const ARGS = { storeId: 'store-1' };
const HANGING_ORDER_ID = 'hanging';
const READ_LATENCY_MS = 100;

let store;
/** Every response reports the number of writes that the server had applied when it read the request. */
let writeCount;

async function respond({ path, body }) {
  if (path.endsWith(HANGING_ORDER_ID)) return new Promise(() => {});
  if (body) return [200, { writeCount: ++writeCount }];
  const page = { items: [], nextCursor: null, writeCount };
  await new Promise((resolve) => setTimeout(resolve, READ_LATENCY_MS));
  return [200, page];
}

function startRequest(endpointName, args = ARGS) {
  store.dispatch(baseApi.endpoints[endpointName].initiate(args));
}

function settleRequests() {
  return jest.advanceTimersByTimeAsync(5 * READ_LATENCY_MS);
}

function getCachedWriteCount(endpointName) {
  return baseApi.endpoints[endpointName].select(ARGS)(store.getState()).data.pages[0].writeCount;
}

jest.useFakeTimers();

beforeEach(async () => {
  await AsyncStorage.clear();
  writeCount = 0;
  mockHttp(respond);
  store = configureStore({
    reducer: rootReducer,
    middleware: (getDefault) => getDefault().concat(baseApi.middleware),
  });
});

test('a save refetches its list while an unrelated request hangs', async () => {
  startRequest('listStoreProducts');
  startRequest('getOrder', HANGING_ORDER_ID);
  await settleRequests();

  startRequest('createProduct', { ...ARGS, input: {} });
  await settleRequests();

  expect(getCachedWriteCount('listStoreProducts')).toBe(1);
});

test("a save during the list's own fetch refetches it afterwards", async () => {
  startRequest('listStoreProducts');
  await jest.advanceTimersByTimeAsync(READ_LATENCY_MS / 2);

  startRequest('createProduct', { ...ARGS, input: {} });
  await settleRequests();

  expect(getCachedWriteCount('listStoreProducts')).toBe(1);
});

test("an order's move during a fetch of the store's products refetches their stock", async () => {
  startRequest('listStoreProducts');
  await jest.advanceTimersByTimeAsync(READ_LATENCY_MS / 2);

  startRequest('moveOrder', { orderId: 'order-1', status: 'rejected' });
  await settleRequests();

  expect(getCachedWriteCount('listStoreProducts')).toBe(1);
});

test.each([
  ['createProduct', { input: {} }],
  ['updateProduct', { productId: 'product-1', changes: {} }],
  ['updateStoreSettings', { deliveryFeeIqd: 5000 }],
  ['decideOnStore', { status: 'suspended' }],
  ['setProductVisibility', { productId: 'product-1', hidden: true }],
])("%s refetches the buyers' product list", async (mutationName, args) => {
  startRequest('listProducts');
  await settleRequests();

  startRequest(mutationName, { ...ARGS, ...args });
  await settleRequests();

  expect(getCachedWriteCount('listProducts')).toBe(1);
});
