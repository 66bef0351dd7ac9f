import type { Language } from '../language';
import type { MessagePreview } from './types';

const ATTACHMENT_LABELS = {
  photo: { ar: 'صورة', en: 'Photo' },
  product: { ar: 'منتج', en: 'Product' },
  order: { ar: 'طلب', en: 'Order' },
};

/** One line for a message: its text, or else the kind of its attachment. */
export function describeMessage({ text, attachmentKind }: MessagePreview, language: Language): string {
  if (text === '' && attachmentKind) return ATTACHMENT_LABELS[attachmentKind][language];
  return text.replace(/\s+/g, ' ');
}
