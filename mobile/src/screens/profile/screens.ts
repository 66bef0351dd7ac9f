export { AboutScreen } from './AboutScreen';
export { AddressesScreen } from './AddressesScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { EditAddressScreen } from './EditAddressScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { ProfileScreen } from './ProfileScreen';
