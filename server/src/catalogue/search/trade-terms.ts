// The trade's spellings, from public shop and classifieds listings. The groupings are model-compiled.
import type { BatteryType, Category } from '@nahar/shared/catalogue/types';

// prettier-ignore
const CATEGORY_SPELLINGS: Record<Category, string[]> = {
  panel: ['لوح', 'ألواح', 'لوح شمسي', 'ألواح شمسية', 'خلايا شمسية', 'بنل', 'panels', 'solar panel', 'solar panels'],
  battery: [
    'بطارية', 'بطاريات', 'باتري', 'بطارية شمسية', 'بطاريات شمسية', 'بطارية طاقة شمسية', 'بطاريات طاقة شمسية',
    'batteries', 'solar battery',
  ],
  inverter: [
    'إنفرتر', 'إنفيرتر', 'إينفرتر', 'إنفرترات', 'إنفيرترات', 'عاكس', 'عاكسة', 'محول', 'إنفرتر شمسي',
    'إنفرتر طاقة شمسية', 'inverters', 'invertor', 'solar inverter',
  ],
  controller: [
    'منظم', 'منظمات', 'منظم شحن', 'منظمات شحن', 'كنترولر',
    'controllers', 'charge controller', 'charge controllers', 'regulator',
  ],
  cable: ['كيبل', 'كيبلات', 'كابل', 'كابلات', 'سلك', 'أسلاك', 'واير', 'وايرات', 'cables', 'wire', 'wires'],
  accessory: ['ملحقات', 'إكسسوارات', 'accessories'],
};

const CHEMISTRY_SPELLINGS: Record<BatteryType, string[]> = {
  lithium: ['ليثيوم', 'لثيوم', 'ليثيم', 'LiFePO4'],
  gel: ['جل', 'جيل'],
  lead_acid: ['رصاص حمضي', 'رصاص حمضية', 'أنبوبية', 'تيزاب', 'سائلة', 'أسيد', 'lead acid', 'lead-acid'],
};

const OTHER_SPELLINGS = {
  solar: ['شمسي', 'شمسية', 'سولار'],
  energy: ['طاقة'],
  hybrid: ['هجين', 'هايبرد', 'هايبريد'],
  mono: ['مونو'],
  bifacial: ['ثنائي الوجه', 'وجهين', 'بايفيشل'],
  frame: ['هيكل', 'هياكل', 'ستاند', 'frames'],
  breaker: ['قاطع', 'قواطع', 'جوزة', 'breakers'],
};

export const UNIT_SPELLINGS = {
  watt: ['واط', 'وات', 'w', 'wp', 'watts'],
  // Shoppers say "kilo" for both kW and kWh, and "amp" for both A and Ah.
  kilowatt: [
    'كيلو',
    'كيلوواط',
    'كيلو واط',
    'كيلو وات',
    'كيلووات',
    'كيلو واط ساعة',
    'كيلو وات ساعة',
    'كيلوواط ساعة',
    'k',
    'kw',
    'kwh',
    'kva',
  ],
  amp: ['أمبير', 'أمبير ساعة', 'a', 'ah', 'amps'],
  volt: ['فولت', 'v', 'volts'],
  millimetre: ['ملم', 'ملم مربع', 'مم', 'ملي', 'mm'],
};

const BRAND_SPELLINGS = {
  Jinko: ['جينكو', 'جنكو', 'Jinko Solar', 'JinkoSolar'],
  LONGi: ['لونجي', 'لونغي', 'لونكي'],
  Trina: ['ترينا', 'Trina Solar'],
  'Canadian Solar': ['كنديان', 'كنديان سولار', 'Canadian'],
  'JA Solar': ['جي إي سولار', 'جي إي', 'JA'],
  Risen: ['رايزن'],
  Astronergy: ['أسترونرجي'],
  Deye: ['داي', 'ديي', 'دايا'],
  Growatt: ['جروات', 'غروات', 'كروات'],
  Must: ['ماست'],
  Voltronic: ['فولترونيك', 'فواترونيك'],
  Felicity: ['فيليستي', 'فيلستي', 'فيليسيتي', 'فلاستي'],
  Pylontech: ['بايلونتك'],
  Dyness: ['داينس'],
  Victron: ['فيكترون'],
  Solis: ['سوليس', 'سوليز'],
  EPEVER: ['إي بي إيفر', 'إيبيفر'],
  Ritar: ['ريتار'],
  Trojan: ['تروجان'],
};

/** Each term's name, with its other spellings. */
export const TRADE_TERMS: Record<string, string[]> = {
  ...CATEGORY_SPELLINGS,
  ...CHEMISTRY_SPELLINGS,
  ...OTHER_SPELLINGS,
  ...UNIT_SPELLINGS,
  ...BRAND_SPELLINGS,
};
