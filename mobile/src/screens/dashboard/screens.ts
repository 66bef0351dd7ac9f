export { StoreApplicationScreen } from '../storeApplication/StoreApplicationScreen';
export { DashboardScreen } from './DashboardScreen';
