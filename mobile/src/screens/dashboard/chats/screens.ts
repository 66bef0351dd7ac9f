export { CannedRepliesScreen } from './CannedRepliesScreen';
export { StoreChatsScreen } from './StoreChatsScreen';
export { StoreSupportScreen } from './StoreSupportScreen';
