export { CheckoutScreen } from './CheckoutScreen';
export { OrdersPlacedScreen } from './OrdersPlacedScreen';
