import { listGrantedPermissions } from '@nahar/shared/stores/permissions';
import type { StorePermission } from '@nahar/shared/stores/types';
import type { DashboardTabName } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';

const PERMISSION_TABS: Record<StorePermission, DashboardTabName> = {
  orders: 'StoreOrders',
  products: 'StoreProducts',
  chat: 'StoreChats',
  reports: 'StoreReports',
};

export function usePermittedTabs(): DashboardTabName[] {
  const { isOwner, perms } = useDashboardStore();
  const tabs = listGrantedPermissions(perms).map((permission) => PERMISSION_TABS[permission]);
  return isOwner ? [...tabs, 'StoreStaff'] : tabs;
}
