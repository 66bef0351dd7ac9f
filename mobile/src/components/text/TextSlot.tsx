import { Text, type TextProps } from './Text';

/** Wraps a string or a number in Text, and renders any other node unchanged. */
export function TextSlot(props: TextProps) {
  const isText = typeof props.children === 'string' || typeof props.children === 'number';
  return isText ? <Text {...props} /> : props.children;
}
