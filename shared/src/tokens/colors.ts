import type { OrderStatus } from '../orders/status';

export type ColorScheme = 'dark' | 'light';
export type Gradient = readonly [from: string, to: string];

/** Colours that are the same in both schemes. */
export const BRAND_COLORS = {
  brand: '#FD7332',
  onBrand: '#0C1F3F',
  white: '#FFFFFF',
  star: '#FFA300',
  /** Behind white labels that lie on a picture, and behind full-screen photos. */
  scrim: '#0A1628',
  overlay: '#050D1CB3',
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  page: '#0C1F3F',
  panel: '#0A1628',
  card: '#1D2A4F',
  raised: '#213454',
  divider: '#2E4161',
  border: '#64748B',
  backdrop: '#2E4161',
  text: '#F9FAFB',
  secondary: '#D1D5DB',
  muted: '#A6ACB7',
  accent: '#FD8F5A',
  info: '#71AFFB',
  success: '#34D399',
  warning: '#F59E0B',
  error: '#F58F8F',
};

export type Colors = typeof DARK_COLORS;

const LIGHT_COLORS: Colors = {
  ...BRAND_COLORS,
  page: '#F9FAFB',
  panel: '#F3F4F6',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  divider: '#E5E7EB',
  border: '#8B93A1',
  backdrop: '#F3F4F6',
  text: '#111827',
  secondary: '#374151',
  muted: '#5B6472',
  accent: '#A83602',
  info: '#1D4ED8',
  success: '#065F46',
  warning: '#92400E',
  error: '#B91C1C',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const GRADIENTS: Record<ColorScheme, Record<'header' | 'control', Gradient>> = {
  dark: { header: ['#2E4161', '#213454'], control: ['#0C1F3F', '#2E4161'] },
  light: { header: ['#FFFFFF', '#F3F4F6'], control: ['#FFFFFF', '#F3F4F6'] },
};

/** Offer banners. Both ends of each gradient are dark enough for white text. */
export const BANNER_COLORS = [
  { gradient: ['#B92011', '#CC4302'], glow: '#FD7332' },
  { gradient: ['#1E3A8A', '#1D4ED8'], glow: '#71AFFB' },
  { gradient: ['#064E3B', '#047857'], glow: '#34D399' },
] as const;

/** Backgrounds for navy text. */
export const ORDER_STATUS_COLORS: Record<OrderStatus, string> = {
  pending: '#94A3B8',
  confirmed: '#FFA300',
  shipped: '#00B7C2',
  delivered: '#00B140',
  rejected: '#F87171',
  undelivered: '#F87171',
  cancelled: '#979797',
};

/** Backgrounds for the emblem of a store without a logo. */
export const AVATAR_COLORS = ['#FFA300', '#71AFFB', '#34D399', '#FD8F5A', '#00B7C2'] as const;

/** Adds an alpha channel to a `#RRGGBB` colour. */
export function withTint(color: string, opacity = 0.15): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
