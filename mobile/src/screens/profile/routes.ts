import { defineRoutes } from '../../navigation/defineRoutes';

export type ProfileParams = {
  Profile: undefined;
  EditProfile: undefined;
  Addresses: undefined;
  EditAddress: { addressId?: string } | undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const profileRoutes = defineRoutes<ProfileParams>(() => import('./screens'), {
  Profile: { path: 'profile', tab: 'Profile' },
  EditProfile: { path: 'profile/edit', tab: 'Profile', signedIn: true },
  Addresses: { path: 'profile/addresses', tab: 'Profile', signedIn: true },
  EditAddress: { path: 'profile/address/:addressId?', tab: 'Profile', signedIn: true },
  NotificationSettings: { path: 'profile/notifications', tab: 'Profile', signedIn: true },
  Privacy: { path: 'profile/privacy', tab: 'Profile' },
  About: { path: 'profile/about', tab: 'Profile' },
  DeleteAccount: { path: 'profile/delete', tab: 'Profile', signedIn: true },
});
