import type { Category } from '@nahar/shared/catalogue/types';
import { GOVERNORATES, type Governorate } from '@nahar/shared/geography/governorates';
import type { LogoGlyph } from './pictures/store-pictures';

export interface StoreProfile {
  name: string;
  homeGovernorate: Governorate;
  /** The street or quarter of the showroom. */
  location: string;
  governorates: Governorate[];
  glyph: LogoGlyph;
  verified: boolean;
  /** Absent for a store that sells every category. */
  categories?: Category[];
}

const CENTRE: Governorate[] = ['baghdad', 'diyala', 'anbar', 'saladin', 'babil', 'wasit', 'karbala'];
const EUPHRATES: Governorate[] = ['baghdad', 'babil', 'karbala', 'najaf', 'qadisiyah', 'muthanna'];
const SOUTH: Governorate[] = ['basra', 'dhi_qar', 'maysan', 'muthanna', 'wasit'];
const NORTH: Governorate[] = ['nineveh', 'erbil', 'sulaymaniyah', 'duhok', 'kirkuk', 'saladin'];

type StoreRow = [
  name: string,
  homeGovernorate: Governorate,
  location: string,
  governorates: Governorate[],
  glyph: LogoGlyph,
  verified: boolean,
  categories?: Category[],
];

/** The first store belongs to the test owner. */
const STORE_ROWS: StoreRow[] = [
  ['شمس الرافدين', 'baghdad', 'شارع الصناعة', GOVERNORATES, 'sunrise', true],
  ['نور دجلة', 'baghdad', 'الكرادة', GOVERNORATES, 'waves', true],
  ['طاقة الفيحاء', 'basra', 'شارع الجزائر', GOVERNORATES, 'bolt', true],
  ['أفق بابل', 'babil', 'شارع الأربعين', GOVERNORATES, 'ziggurat', true],
  ['الحدباء للطاقة', 'nineveh', 'حي الزهور', [...NORTH, 'baghdad'], 'sun', true],
  ['قلعة أربيل سولار', 'erbil', 'شارع الستين', GOVERNORATES, 'panel', true],
  ['ضياء الفرات', 'najaf', 'حي الأمير', EUPHRATES, 'waves', true],
  ['شط العرب للطاقة', 'basra', 'العشار', SOUTH, 'palm', true],
  ['بيت البطاريات', 'baghdad', 'السنك', GOVERNORATES, 'house', true, ['battery', 'inverter', 'cable']],
  ['أزمر سولار', 'sulaymaniyah', 'شارع سالم', NORTH, 'mountain', true],
  ['سومر للطاقة المتجددة', 'dhi_qar', 'شارع الحبوبي', SOUTH, 'ziggurat', true],
  ['أنوار كربلاء', 'karbala', 'حي الحسين', EUPHRATES, 'sun', false],
  ['المنصور للطاقة الخضراء', 'baghdad', 'المنصور', CENTRE, 'leaf', false],
  [
    'كهربائيات الرشيد',
    'baghdad',
    'شارع الرشيد',
    GOVERNORATES,
    'bolt',
    false,
    ['cable', 'accessory', 'controller'],
  ],
  ['شمس البادية', 'anbar', 'الرمادي', CENTRE, 'sunrise', false, ['panel', 'inverter', 'accessory']],
  ['بابا كركر للطاقة', 'kirkuk', 'طريق بغداد', NORTH, 'bolt', false],
  ['زاخو سولار', 'duhok', 'زاخو', NORTH, 'mountain', false],
  ['بساتين ديالى للطاقة', 'diyala', 'بعقوبة', CENTRE, 'leaf', false],
  ['الملوية للطاقة الشمسية', 'saladin', 'سامراء', CENTRE, 'ziggurat', false],
  ['سدة الكوت للطاقة', 'wasit', 'الكوت', [...SOUTH, 'baghdad'], 'waves', false],
  ['نور الأهوار', 'maysan', 'العمارة', SOUTH, 'sunrise', false],
  [
    'ساوة سولار',
    'muthanna',
    'السماوة',
    [...EUPHRATES, 'basra'],
    'panel',
    false,
    ['panel', 'controller', 'cable'],
  ],
  ['سنابل الديوانية', 'qadisiyah', 'الديوانية', EUPHRATES, 'house', false],
  ['نخيل الزبير', 'basra', 'الزبير', ['basra'], 'palm', false, ['panel', 'battery', 'accessory']],
];

export const STORE_PROFILES = STORE_ROWS.map(
  ([name, homeGovernorate, location, governorates, glyph, verified, categories]): StoreProfile => ({
    name,
    homeGovernorate,
    location,
    governorates,
    glyph,
    verified,
    categories,
  }),
);

export const STORE_INTRODUCTIONS = [
  'نستورد معدات الطاقة الشمسية من مصانعها مباشرة، ونجهّز البيوت والمحال والمزارع.',
  'فريق من المهندسين والفنيين يساعدك في اختيار المنظومة المناسبة لأحمالك وميزانيتك.',
  'نبيع بالمفرد والجملة، وكل بضاعتنا أصلية ومفحوصة قبل التسليم.',
  'خبرة سنوات في المنظومات المنزلية ومضخات الري، مع ورشة صيانة لما بعد البيع.',
];

export const STORE_POLICIES = [
  'افحص البضاعة قبل الدفع. يمكن الإرجاع خلال 7 أيام إذا كانت بتغليفها ولم تُركّب. الضمان حسب المدة المكتوبة مع كل منتج، ولا يشمل الكسر أو الربط الخاطئ.',
  'نستبدل أي قطعة فيها عيب مصنعي خلال 14 يوماً ونتحمّل أجور النقل. بعدها تُصلَّح ضمن الضمان في ورشتنا. احتفظ بوصل الشراء.',
  'الكسر أثناء النقل على حسابنا، فافتح الكراتين بحضور السائق. الإرجاع خلال 3 أيام، ولا تُرجع الكيبلات المقطوعة حسب الطلب.',
];
