import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { Price, Text } from '../src/components';

test("a price's currency label inherits the amount's line height", () => {
  render(<Price amountIqd={850_000} size="display" />);
  expect(StyleSheet.flatten(screen.getByText('د.ع').props.style).lineHeight).toBeUndefined();
});

test('an Arabic sentence that starts with a Latin word gets a right-to-left mark on Android only', () => {
  render(<Text>PDF جاهز للتنزيل</Text>);
  const expectedMark = Platform.OS === 'android' ? '\u200f' : '';
  expect(screen.toJSON().children).toEqual([`${expectedMark}PDF جاهز للتنزيل`]);
});

test("a user's English text gets no direction mark in the Arabic interface", () => {
  render(<Text userText>Is it in stock?</Text>);
  expect(screen.toJSON().children).toEqual(['Is it in stock?']);
});
