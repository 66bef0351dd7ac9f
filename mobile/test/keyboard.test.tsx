import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { Screen, TextField } from '../src/components';
import { KeyboardSafeView, KeyboardStickyFooter } from '../src/components/layout/keyboard';

const FOOTER = <TextField label="Message" />;

test("a scrolling screen's footer moves with the keyboard", () => {
  render(<Screen footer={FOOTER} />);
  expect(within(screen.UNSAFE_getByType(KeyboardStickyFooter)).getByLabelText('Message')).toBeOnTheScreen();
});

test("a scrolling screen does not also shrink by the keyboard's height", () => {
  render(<Screen footer={FOOTER} />);
  expect(screen.UNSAFE_queryByType(KeyboardSafeView)).toBeNull();
});

test('a list screen shrinks together with its footer', () => {
  render(<Screen scroll={false} footer={FOOTER} />);
  expect(within(screen.UNSAFE_getByType(KeyboardSafeView)).getByLabelText('Message')).toBeOnTheScreen();
});

test("a screen reader gets an input's error as its hint", () => {
  render(<TextField label="Phone" hint="An Iraqi number" error="Required" />);
  expect(screen.getByHintText('Required')).toBe(screen.getByLabelText('Phone'));
});

if (Platform.OS === 'android') {
  test('a press on the overlay of an Arabic input focuses the input', () => {
    render(<TextField label="Phone" />);
    fireEvent.press(screen.getByTestId('focus-overlay'));
    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });

  test('a focused input has no overlay', () => {
    render(<TextField label="Phone" />);
    fireEvent(screen.getByLabelText('Phone'), 'focus');
    expect(screen.queryByTestId('focus-overlay')).toBeNull();
  });
}
