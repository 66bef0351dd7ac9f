import { cartItemsUpserted, selectCartCount } from '../src/store/cartSlice';
import { rootReducer } from '../src/store/rootReducer';
import { sessionExpired, signedIn, signedOut } from '../src/store/sessionSlice';

const USER = { id: 'user-1', name: 'Ali', governorate: 'basra' };

function getCartCountAfter(actions) {
  const setupActions = [signedIn(USER), cartItemsUpserted([{ productId: 'panel-1', qty: 1 }])];
  return selectCartCount([...setupActions, ...actions].reduce(rootReducer, undefined));
}

test('an expired sign-in keeps the cart', () => {
  expect(getCartCountAfter([sessionExpired()])).toBe(1);
});

test('a sign-out that follows the expiry of its sign-in clears the cart', () => {
  expect(getCartCountAfter([sessionExpired(), signedOut()])).toBe(0);
});
