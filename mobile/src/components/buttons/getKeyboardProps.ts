import type { Role } from 'react-native';

/** iOS and Android handle hardware keyboards for every role; see the web implementation. */
export function getKeyboardProps(_role: Role): object {
  return {};
}
