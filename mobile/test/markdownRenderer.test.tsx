import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MarkdownRenderer } from '../src/screens/learn/markdown/MarkdownRenderer';
import { ThemeProvider } from '../src/theme';

function Providers({ children }) {
  return (
    <ThemeProvider colorScheme="dark">
      <NavigationContainer>{children}</NavigationContainer>
    </ThemeProvider>
  );
}

function renderMarkdown(markdown) {
  render(<MarkdownRenderer markdown={markdown} />, { wrapper: Providers });
}

/** On a phone, rendering a string outside `Text` throws. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

afterEach(() => jest.clearAllMocks());

test.each([
  ['a nested list', '1. outer\n   - sample'],
  ['a list in a quote', '> - sample'],
  ['a table with an empty cell', '| a | |\n| - | - |\n| | sample |'],
  ['a hard break', 'first  \nsample'],
  ['a hard break in a link', '[first  \nsample](/planner)'],
  ['a picture in bold text', '**before ![caption](photo.png) sample**'],
  ['nested inline styles', '~~*`sample`*~~'],
  ['a code block', '```\nsample\n```'],
])('renders %s', async (_name, markdown) => {
  renderMarkdown(markdown);
  expect(await screen.findByText('sample')).toBeOnTheScreen();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});

test('a web link opens in the browser', async () => {
  renderMarkdown('See [the guide](https://nahar.test/guide).');
  fireEvent.press(await screen.findByText('the guide'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://nahar.test/guide');
});

test('a link with another scheme does not open', async () => {
  renderMarkdown('[Send](sms:+9647701234567)');
  fireEvent.press(await screen.findByText('Send'));
  expect(Linking.openURL).not.toHaveBeenCalled();
});
