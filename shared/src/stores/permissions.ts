import { STORE_PERMISSIONS, type StorePermission, type StorePermissions } from './types';

export const OWNER_PERMISSIONS: StorePermissions = {
  orders: true,
  products: true,
  chat: true,
  reports: true,
};

export function listGrantedPermissions(perms: StorePermissions): StorePermission[] {
  return STORE_PERMISSIONS.filter((permission) => perms[permission]);
}
