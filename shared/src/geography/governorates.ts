// Arabic names: Iraq Administrative Divisions Dataset, Open Admin Data, CC BY 4.0. See docs/credits.md.
import type { LocalizedText } from '../language';

export const GOVERNORATE_NAMES = {
  baghdad: { ar: 'بغداد', en: 'Baghdad' },
  basra: { ar: 'البصرة', en: 'Basra' },
  nineveh: { ar: 'نينوى', en: 'Nineveh' },
  erbil: { ar: 'أربيل', en: 'Erbil' },
  sulaymaniyah: { ar: 'السليمانية', en: 'Sulaymaniyah' },
  kirkuk: { ar: 'كركوك', en: 'Kirkuk' },
  duhok: { ar: 'دهوك', en: 'Duhok' },
  saladin: { ar: 'صلاح الدين', en: 'Saladin' },
  diyala: { ar: 'ديالى', en: 'Diyala' },
  anbar: { ar: 'الأنبار', en: 'Anbar' },
  karbala: { ar: 'كربلاء', en: 'Karbala' },
  najaf: { ar: 'النجف', en: 'Najaf' },
  babil: { ar: 'بابل', en: 'Babil' },
  wasit: { ar: 'واسط', en: 'Wasit' },
  qadisiyah: { ar: 'القادسية', en: 'Qadisiyah' },
  muthanna: { ar: 'المثنى', en: 'Muthanna' },
  dhi_qar: { ar: 'ذي قار', en: 'Dhi Qar' },
  maysan: { ar: 'ميسان', en: 'Maysan' },
} satisfies Record<string, LocalizedText>;

export type Governorate = keyof typeof GOVERNORATE_NAMES;

export const GOVERNORATES = Object.keys(GOVERNORATE_NAMES) as Governorate[];
