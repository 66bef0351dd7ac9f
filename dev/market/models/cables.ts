import type { PictureName } from '../pictures/product-pictures';
import type { DemoModel } from './demo-model';

const STANDARDS = {
  'H1Z2Z2-K': {
    name: 'كيبل طاقة شمسية',
    picture: 'redCable',
    description:
      'نحاس مقصدر بعزل مزدوج يقاوم الشمس والحرارة، للربط بين الألواح والإنفرتر. متوفر بالأحمر والأسود.',
  },
  'H01N2-D': {
    name: 'كيبل بطارية مرن',
    picture: 'blackCable',
    description: 'نحاس مرن كثير الشعيرات يتحمّل التيار العالي بين البطارية والإنفرتر. نكبس الأطراف عند الطلب.',
  },
  'H07V-K': {
    name: 'كيبل تأريض',
    picture: 'greenCable',
    description: 'سلك نحاس أخضر وأصفر لتأريض هياكل الألواح والإنفرتر.',
  },
} satisfies Record<string, { name: string; picture: PictureName; description: string }>;

type CableRow = [
  brand: string,
  standard: keyof typeof STANDARDS,
  crossSection: number,
  saleUnit: 'metre' | 'roll',
  priceIqd: number,
];

const CABLE_ROWS: CableRow[] = [
  ['KBE', 'H1Z2Z2-K', 4, 'metre', 1500],
  ['KBE', 'H1Z2Z2-K', 6, 'metre', 2250],
  ['KBE', 'H1Z2Z2-K', 6, 'roll', 195_000],
  ['Lapp', 'H1Z2Z2-K', 10, 'metre', 4000],
  ['Lapp', 'H01N2-D', 25, 'metre', 8000],
  ['Lapp', 'H01N2-D', 35, 'metre', 11_000],
  ['Prysmian', 'H07V-K', 6, 'metre', 1750],
  ['Prysmian', 'H07V-K', 16, 'roll', 410_000],
];

function createCableModel([brand, standard, crossSection, saleUnit, priceIqd]: CableRow): DemoModel {
  const { name, picture, description } = STANDARDS[standard];
  const quantity = saleUnit === 'roll' ? 'لفة 100 متر' : 'بالمتر';
  return {
    category: 'cable',
    brand,
    modelKey: `${standard} 1x${crossSection}`,
    titles: [
      `${name} ${crossSection} ملم، ${quantity}`,
      `${name} نحاس ${crossSection} ملم من ${brand}، ${quantity}`,
    ],
    description,
    saleUnit,
    priceIqd,
    picture,
    specs: { crossSection, الموصل: 'نحاس' },
  };
}

export const CABLE_MODELS = CABLE_ROWS.map(createCableModel);
