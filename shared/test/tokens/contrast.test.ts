import { describe, expect, test } from 'vitest';
import {
  AVATAR_COLORS,
  BANNER_COLORS,
  BRAND_COLORS,
  COLORS,
  GRADIENTS,
  ORDER_STATUS_COLORS,
  withTint,
} from '../../src/tokens/colors';

const MIN_TEXT_CONTRAST = 4.5;
const SEMANTIC_TONES = ['accent', 'info', 'success', 'warning', 'error'] as const;
const TEXT_TONES = ['text', 'secondary', 'muted', ...SEMANTIC_TONES] as const;

function getChannel(color: string, channelIndex: number) {
  return parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2) || 'ff', 16) / 255;
}

/** WCAG relative luminance of `color` composited over `base`. */
function getLuminance(color: string, base = color) {
  const alpha = getChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = alpha * getChannel(color, channelIndex) + (1 - alpha) * getChannel(base, channelIndex);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function expectReadable(text: string, background: string, base?: string) {
  const luminances = [getLuminance(text), getLuminance(background, base)];
  const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  expect.soft(contrast, `${text} on ${background}`).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

describe.each(['dark', 'light'] as const)('%s scheme', (scheme) => {
  const colors = COLORS[scheme];

  test.each(TEXT_TONES)('%s text meets WCAG AA on every surface', (tone) => {
    const { header, control } = GRADIENTS[scheme];
    const surfaces = [colors.page, colors.panel, colors.card, colors.raised, ...header, ...control];
    for (const surface of surfaces) expectReadable(colors[tone], surface);
  });

  test.each(SEMANTIC_TONES)('%s badge meets WCAG AA on the page and on a card', (tone) => {
    for (const surface of [colors.page, colors.card])
      expectReadable(colors[tone], withTint(colors[tone]), surface);
  });
});

test('navy text meets WCAG AA on the brand, status and avatar colours', () => {
  const backgrounds = [BRAND_COLORS.brand, ...Object.values(ORDER_STATUS_COLORS), ...AVATAR_COLORS];
  for (const background of backgrounds) expectReadable(BRAND_COLORS.onBrand, background);
});

test('white text meets WCAG AA on the offer banners', () => {
  for (const background of BANNER_COLORS.flatMap(({ gradient }) => gradient)) {
    expectReadable(BRAND_COLORS.white, background);
  }
});
