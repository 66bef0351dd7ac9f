import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { baseApi } from '../src/api/baseApi';
import { PARTITION_CAPACITY, readCacheEntry, writeCacheEntry } from '../src/api/offlineCache';
import { cursorPagination } from '../src/api/pagination';
import { store } from '../src/store/store';
import { mockHttp } from './support/mockHttp';

const extraOptions = { offlineCache: 'catalogue' };
const { getItem, listItems } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query({ query: () => ({ url: '/item' }), extraOptions }),
    listItems: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: () => ({ url: '/items' }),
      extraOptions,
    }),
  }),
}).endpoints;

function selectResult(endpoint) {
  return endpoint.select()(store.getState());
}

/** Runs the query as after a restart: with an empty memory cache and the device's storage intact. */
function queryAfterRestart(endpoint, response) {
  store.dispatch(baseApi.util.resetApiState());
  mockHttp(() => response);
  return store.dispatch(endpoint.initiate());
}

async function cacheResponse(endpoint, data) {
  await queryAfterRestart(endpoint, [200, data]);
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('/item')),
  );
}

async function overfillCatalogue() {
  const page = 'x'.repeat(PARTITION_CAPACITY.catalogue / 4);
  await Promise.all(
    Array.from({ length: 10 }, (_, index) => writeCacheEntry('catalogue', `page-${index}`, page)),
  );
}

beforeEach(() => AsyncStorage.clear());
afterAll(() => void store.dispatch(baseApi.util.resetApiState()));

test('a cached response shows before the server answers', async () => {
  await cacheResponse(getItem, { price: 100 });

  await queryAfterRestart(getItem, new Promise(() => {}));

  expect(selectResult(getItem).data).toEqual({ price: 100 });
});

test('a cached list is replaced by the current one', async () => {
  await cacheResponse(listItems, { items: ['old'], nextCursor: null });

  await queryAfterRestart(listItems, [200, { items: ['new'], nextCursor: null }]);

  await waitFor(() => expect(selectResult(listItems).data.pages[0].items).toEqual(['new']));
});

test('a cached response is served offline', async () => {
  await cacheResponse(getItem, { price: 100 });

  await queryAfterRestart(getItem, null);

  await waitFor(() =>
    expect(selectResult(getItem)).toMatchObject({ status: 'fulfilled', data: { price: 100 } }),
  );
});

test('a response that is no longer found is removed from the device', async () => {
  await cacheResponse(getItem, { price: 100 });

  await queryAfterRestart(getItem, [404, { error: { code: 'not_found', message: 'Not found' } }]);

  await waitFor(async () => expect(await readCacheEntry('catalogue', '/item')).toBeUndefined());
});

test('a full partition keeps only its newest entries', async () => {
  await overfillCatalogue();

  const pageKeys = (await AsyncStorage.getAllKeys()).flatMap((key) => key.match(/page-\d/) ?? []);
  expect(pageKeys).toEqual(['page-7', 'page-8', 'page-9']);
});

test('browsing the catalogue never evicts a course', async () => {
  await writeCacheEntry('courses', 'basics', { title: 'Basics' });

  await overfillCatalogue();

  expect(await readCacheEntry('courses', 'basics')).toEqual({ title: 'Basics' });
});

test('a failed write does not block later writes', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await writeCacheEntry('catalogue', 'first', 1);
  await writeCacheEntry('catalogue', 'second', 2);

  expect(await readCacheEntry('catalogue', 'second')).toBe(2);
});
