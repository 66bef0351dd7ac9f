// One lazy chunk, so that the modules these areas share stay out of the common chunk that buyers download.
// The service worker leaves it out of its cache by this file's name.
export { AdminScreen } from './admin/AdminScreen';
export { DashboardScreen } from './dashboard/DashboardScreen';
export { StoreApplicationScreen } from './storeApplication/StoreApplicationScreen';
