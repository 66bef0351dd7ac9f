import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Registers one style for each entry of `values`. In a browser a registered style is a cached CSS class,
 * whereas an inline style is converted on every render.
 */
export function createStyleVariants<Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  buildStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, buildStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
