import { isolateLtr } from '@nahar/shared/text/bidi';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Carousel as ReanimatedCarousel } from 'react-native-reanimated-carousel';
import { CodeInput, ConfirmDialog, QuantityStepper } from '../src/components';
import { Carousel } from '../src/components/carousel/Carousel';
import { ICON_GLYPHS } from '../src/components/icons/glyphs';
import { isolateLtrRuns } from '../src/components/text/isolateLtrRuns';
import { LanguageProvider, useCommonText, useErrorMessage } from '../src/i18n';

function EnglishProvider({ children }) {
  return <LanguageProvider language="en">{children}</LanguageProvider>;
}

test('every icon code point matches the icon library', () => {
  const expectedGlyphs = Object.fromEntries(Object.keys(ICON_GLYPHS).map((name) => [name, glyphMap[name]]));
  expect(ICON_GLYPHS).toEqual(expectedGlyphs);
});

describe('translations', () => {
  test.each([
    [0, 'لا منتجات'],
    [1, 'منتج واحد'],
    [2, 'منتجان'],
    [3, '3 منتجات'],
    [48, '48 منتجاً'],
    [1200, '1,200 منتج'],
  ])('a count of %i selects its Arabic plural form', (count, expectedText) => {
    expect(renderHook(useCommonText).result.current('products', { count })).toBe(expectedText);
  });

  test.each([
    [
      { code: 'too_large', details: { limit: 'photoBytes', max: 15 * 1024 * 1024 } },
      'The size limit is 15 MB.',
    ],
    [
      { code: 'rate_limited', details: { retryAfterSeconds: 90 } },
      'Too many attempts. Try again in 2 minutes.',
    ],
    [{ code: 'added_in_a_later_version' }, 'Something went wrong. Try again.'],
  ])('translates the error %j', (error, expectedMessage) => {
    const { result } = renderHook(useErrorMessage, { wrapper: EnglishProvider });
    expect(result.current(error)).toBe(expectedMessage);
  });
});

describe('Arabic user text', () => {
  test.each(['+964 770 123 4567', '0770 123 4567', 'JKM585N-72HL4', '6-GFM-200', '15 kWh', 'Tiger Neo 585W'])(
    'isolates %s as one left-to-right run',
    (run) => {
      expect(isolateLtrRuns(`قبل ${run} بعد`)).toBe(`قبل ${isolateLtr(run)} بعد`);
    },
  );

  test.each(['السعر 1,250,000 دينار', '850,000', 'الساعة 10:05', 'لوح 600 واط'])(
    'leaves %s unchanged',
    (text) => {
      expect(isolateLtrRuns(text)).toBe(text);
    },
  );
});

describe('inputs', () => {
  test('CodeInput completes with a pasted code in Arabic-Indic digits', () => {
    const onComplete = jest.fn();
    render(<CodeInput label="Code" value="" onChange={jest.fn()} onComplete={onComplete} />);
    fireEvent.changeText(screen.getByLabelText('Code'), '\u200f١٢٣ ٤٥٦');
    expect(onComplete.mock.calls).toEqual([['123456']]);
  });

  test('QuantityStepper clamps a typed quantity to its maximum', () => {
    const onChange = jest.fn();
    render(<QuantityStepper label="Quantity" value={1} max={64} onChange={onChange} />);
    fireEvent.changeText(screen.getByLabelText('Quantity'), '٩٠');
    expect(onChange.mock.calls).toEqual([[64]]);
  });

  test('ConfirmDialog enables its action once the confirmation word is typed', () => {
    const dialogProps = { title: 'Account', confirmLabel: 'Erase', onConfirm: jest.fn(), onClose: jest.fn() };
    render(<ConfirmDialog visible confirmationWord="DELETE" {...dialogProps} />, {
      wrapper: EnglishProvider,
    });
    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Type “DELETE” to confirm'), ' delete ');
    expect(screen.getByRole('button', { name: 'Erase' })).toBeEnabled();
  });
});

describe('the carousel in Arabic on a left-to-right device', () => {
  // Reanimated's mock schedules state updates that would otherwise run after the test has ended.
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  function renderCarousel(onIndexChange = jest.fn()) {
    const slides = ['first', 'second', 'third'].map((key) => <View key={key} />);
    render(
      <Carousel slides={slides} slideWidth={350} width={382} height={148} onIndexChange={onIndexChange} />,
    );
    return screen.UNSAFE_getByType(ReanimatedCarousel).props;
  }

  test('starts on the first slide with the later slides to its left', () => {
    const { data, defaultIndex } = renderCarousel();
    expect(data.map((slide) => slide.key)).toEqual(['third', 'second', 'first']);
    expect(defaultIndex).toBe(2);
  });

  test('reports the index in reading order', () => {
    const onIndexChange = jest.fn();
    const { onSnapToItem } = renderCarousel(onIndexChange);
    act(() => onSnapToItem(0));
    expect(onIndexChange.mock.calls).toEqual([[2]]);
  });
});
