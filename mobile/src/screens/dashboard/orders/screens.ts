export { StoreOrdersScreen } from './StoreOrdersScreen';
