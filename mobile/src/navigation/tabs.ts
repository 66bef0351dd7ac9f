export const TAB_NAMES = ['Home', 'Orders', 'Chats', 'Learn', 'Profile'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(routeName: string): routeName is TabName {
  return TAB_NAMES.some((tabName) => tabName === routeName);
}
