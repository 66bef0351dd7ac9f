import { expect, test } from 'vitest';
import { translateOrderReason } from '../src/orders/reasons';

test('the stored reason of a suspension is translated into English', () => {
  expect(translateOrderReason('المتجر متوقف حالياً عن استقبال الطلبات', 'en')).toBe(
    'The store is not taking orders for now',
  );
});

test('a predefined reason stored in English is translated into Arabic', () => {
  expect(translateOrderReason('Refused at the door', 'ar')).toBe('رفض المشتري الاستلام');
});

test('free text is returned unchanged', () => {
  expect(translateOrderReason('الطريق مغلق', 'en')).toBe('الطريق مغلق');
});
