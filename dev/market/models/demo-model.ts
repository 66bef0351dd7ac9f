import type { CreateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { PictureName } from '../pictures/product-pictures';

/** An item that several stores list, each with its own title, price and stock. */
export interface DemoModel extends Omit<CreateProductInput, 'title' | 'stock'> {
  /** The ways that sellers title it. `priceIqd` is the typical price. */
  titles: string[];
  picture: PictureName;
}

/** Brands as Iraqi sellers write them in Arabic. */
const ARABIC_BRAND_NAMES: Record<string, string> = {
  Astronergy: 'أسترونرجي',
  'Canadian Solar': 'كنديان',
  Deye: 'داي',
  Dyness: 'داينس',
  Eastman: 'إيستمان',
  Felicity: 'فيليستي',
  Growatt: 'جروات',
  Jinko: 'جينكو',
  LONGi: 'لونجي',
  Motoma: 'موتوما',
  Must: 'ماست',
  Pylontech: 'بايلونتك',
  Risen: 'رايزن',
  Ritar: 'ريتار',
  Solis: 'سوليس',
  Trina: 'ترينا',
  Trojan: 'تروجان',
  Victron: 'فيكترون',
  Voltronic: 'فولترونيك',
};

export function getArabicBrandName(brand: string): string {
  return ARABIC_BRAND_NAMES[brand] ?? brand;
}
