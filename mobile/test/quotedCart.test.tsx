import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ordersApi } from '../src/api/ordersApi';
import { useQuotedCart } from '../src/screens/cart/hooks/useQuotedCart';
import { cartItemsUpserted } from '../src/store/cartSlice';
import { rootReducer } from '../src/store/rootReducer';
import { mockHttp } from './support/mockHttp';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const ITEM = {
  productId: 'panel-1',
  storeId: 'store-1',
  store: { id: 'store-1' },
  unitPriceIqd: 100_000,
  qty: 1,
};
const BAGHDAD_DELIVERY = { feeIqd: 5_000 };
const BAGHDAD_QUOTE = {
  groups: [{ store: ITEM.store, lines: [], delivery: BAGHDAD_DELIVERY }],
  unavailableProductIds: [],
};

let store;
let hook;

async function getDeliveryAfterFailure() {
  await waitFor(() => expect(hook.result.current.quoteQuery.isError).toBe(true));
  return hook.result.current.groups[0].delivery;
}

beforeEach(async () => {
  store = configureStore({
    reducer: rootReducer,
    middleware: (getDefault) => getDefault().concat(ordersApi.middleware),
  });
  store.dispatch(cartItemsUpserted([ITEM]));
  mockHttp(() => [200, BAGHDAD_QUOTE]);
  hook = renderHook(useQuotedCart, {
    initialProps: 'baghdad',
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(hook.result.current.quoteQuery.isSuccess).toBe(true));
  mockHttp(() => null);
});

test('a quantity that is changed offline keeps the delivery fee', async () => {
  act(() => void store.dispatch(cartItemsUpserted([{ ...ITEM, qty: 2 }])));
  expect(await getDeliveryAfterFailure()).toEqual(BAGHDAD_DELIVERY);
});

test('a governorate that is chosen offline does not get the fee of the previous one', async () => {
  hook.rerender('basra');
  expect(await getDeliveryAfterFailure()).toBeUndefined();
});
