export interface MenuFocusProps {
  listId: string;
  label: string;
}

/** iOS and Android move the accessibility focus into a modal themselves; see the web implementation. */
export function MenuFocus(_props: MenuFocusProps) {
  return null;
}
