import type { IconName } from '../icons/glyphs';

export const TONE_ICONS = {
  info: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

export type MessageTone = keyof typeof TONE_ICONS;
