import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const WIDGET_ROLES: Role[] = ['checkbox', 'switch', 'radio', 'option', 'combobox', 'tab'];

function focusSibling(event: KeyboardEvent<HTMLElement>) {
  const { key, currentTarget } = event;
  const sibling =
    key === 'ArrowDown' ? currentTarget.nextElementSibling : currentTarget.previousElementSibling;
  if (!(sibling instanceof HTMLElement) || sibling.role !== currentTarget.role) return;
  event.preventDefault();
  sibling.focus();
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>) {
  if (event.key === 'ArrowDown' || event.key === 'ArrowUp') focusSibling(event);
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Adds Space and the vertical arrows to ARIA widgets, which react-native-web activates with Enter only. */
export function getKeyboardProps(role: Role): object {
  return WIDGET_ROLES.includes(role) ? { onKeyDown: handleKeyDown } : {};
}
