import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { Dialog, hideActionToast, showToast, ToastHost } from '../src/components';
import SelectMenu from '../src/components/inputs/SelectMenu';

function renderDialog() {
  const onClose = jest.fn();
  render(<Dialog visible title="Price" onClose={onClose} />);
  return onClose;
}

function AppRoot({ isDialogOpen }) {
  return (
    <>
      <Dialog visible={isDialogOpen} title="Price" onClose={jest.fn()} />
      <ToastHost />
    </>
  );
}

function pressBackdrop() {
  fireEvent(screen.getByTestId('dialog-backdrop'), 'responderRelease');
}

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

test('a press on the backdrop closes the dialog', () => {
  const onClose = renderDialog();
  pressBackdrop();
  expect(onClose).toHaveBeenCalled();
});

test('with the keyboard open, a press on the backdrop closes only the keyboard', () => {
  const onClose = renderDialog();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  KeyboardController.isVisible.mockReturnValueOnce(true);
  pressBackdrop();
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test("Android's back button closes the dialog", () => {
  const onClose = renderDialog();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

test('a shown dialog is dismissed without animation on iOS only', () => {
  renderDialog();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(Platform.OS === 'ios' ? 'none' : 'fade');
});

test('a dialog that shrinks scrolls its focused input into view', () => {
  renderDialog();
  const focusedInput = { measureLayout: (_ancestor, onMeasured) => onMeasured(0, 300, 320, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 180, animated: false });
});

test('a toast appears above the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  render(<ToastHost />);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});

test("a toast shows inside the open dialog after the app's root has rendered again", () => {
  render(<AppRoot isDialogOpen={false} />);
  screen.rerender(<AppRoot isDialogOpen />);
  act(() => showToast({ message: 'لم يُحفظ السعر' }));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('لم يُحفظ السعر')).toBeOnTheScreen();
});

test('a toast stays after its dialog closes', () => {
  render(<AppRoot isDialogOpen={false} />);
  screen.rerender(<AppRoot isDialogOpen />);
  act(() => showToast({ message: 'تم الحفظ' }));
  screen.rerender(<AppRoot isDialogOpen={false} />);
  expect(screen.getByText('تم الحفظ')).toBeOnTheScreen();
});

test.each([
  ['with an action is hidden', { label: 'السلة', onPress: jest.fn() }, 0],
  ['without an action stays', undefined, 1],
])('after a route change, a toast %s', (_name, action, expectedCount) => {
  render(<ToastHost />);
  act(() => showToast({ message: 'تم الحفظ', action }));
  act(hideActionToast);
  expect(screen.queryAllByText('تم الحفظ')).toHaveLength(expectedCount);
});

test("each of a select's options is an accessible control", () => {
  const onSelect = jest.fn();
  const options = ['Baghdad', 'Basra'].map((label) => ({ value: label, label }));
  render(
    <SelectMenu
      label="Governorate"
      options={options}
      selectedIndex={0}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('option', { name: /Basra/, selected: false }));
  expect(onSelect.mock.calls).toEqual([[1]]);
});
