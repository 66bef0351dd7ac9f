import type { PictureName } from '../pictures/product-pictures';
import { getArabicBrandName, type DemoModel } from './demo-model';

const KINDS = {
  hybrid: {
    name: 'هجين',
    description:
      'يجمع الألواح والبطارية والوطنية أو المولدة، ويحوّل بينها تلقائياً دون أن تنطفئ الأجهزة. موجة جيبية نقية ومتابعة من الهاتف.',
  },
  off_grid: {
    name: 'منفصل عن الشبكة',
    description:
      'موجة جيبية نقية مع شاحن من الوطنية أو المولدة. مناسب للبيوت والمزارع التي تعتمد على البطاريات وقت القطع.',
  },
  on_grid: {
    name: 'مربوط بالشبكة',
    description:
      'يغذّي الأحمال من الألواح نهاراً ويخفّض السحب من الوطنية. لا يقبل بطاريات، ويتوقف عند انقطاع الشبكة.',
  },
};

const PICTURES_BY_BRAND = {
  Deye: 'blueInverter',
  Growatt: 'greenInverter',
  Must: 'orangeInverter',
  Voltronic: 'graphiteInverter',
  Felicity: 'orangeInverter',
  Victron: 'blueInverter',
  Solis: 'graphiteInverter',
} satisfies Record<string, PictureName>;

type InverterRow = [
  brand: keyof typeof PICTURES_BY_BRAND,
  modelKey: string,
  inverterKind: keyof typeof KINDS,
  watts: number,
  batteryVolts: number | null,
  phases: number,
  priceIqd: number,
  maxPvWatts?: number,
  maxPvVolts?: number,
];

const INVERTER_ROWS: InverterRow[] = [
  ['Deye', 'SUN-5K-SG03LP1-EU', 'hybrid', 5000, 48, 1, 1_300_000, 6500, 500],
  ['Deye', 'SUN-6K-SG03LP1-EU', 'hybrid', 6000, 48, 1, 1_450_000, 7800, 500],
  ['Deye', 'SUN-8K-SG01LP1-EU', 'hybrid', 8000, 48, 1, 1_950_000, 10_400, 500],
  ['Deye', 'SUN-16K-SG01LP1-EU', 'hybrid', 16_000, 48, 1, 3_900_000, 20_800, 500],
  ['Deye', 'SUN-12K-SG04LP3-EU', 'hybrid', 12_000, 48, 3, 2_950_000, 15_600, 800],
  ['Growatt', 'SPF 3500 ES', 'off_grid', 3500, 48, 1, 520_000, 4500, 450],
  ['Growatt', 'SPF 5000 ES', 'off_grid', 5000, 48, 1, 650_000, 6000, 450],
  ['Growatt', 'SPF 6000 ES Plus', 'off_grid', 6000, 48, 1, 760_000, 8000, 500],
  ['Growatt', 'MOD 8000TL3-X', 'on_grid', 8000, null, 3, 1_150_000, 12_000, 1100],
  ['Must', 'PV18-1012 VPM', 'off_grid', 1000, 12, 1, 210_000, 625, 105],
  ['Must', 'PV18-3224 VPM II', 'hybrid', 3200, 24, 1, 380_000, 4000, 400],
  ['Must', 'PV19-6248 EXP', 'hybrid', 6200, 48, 1, 690_000, 8000, 450],
  ['Voltronic', 'Axpert King 5kW', 'hybrid', 5000, 48, 1, 880_000, 4000, 145],
  ['Felicity', 'IVEM5048', 'hybrid', 5000, 48, 1, 620_000, 6000, 500],
  ['Felicity', 'IVEM3024', 'hybrid', 3000, 24, 1, 410_000, 4000, 500],
  ['Victron', 'MultiPlus-II 48/5000', 'hybrid', 4000, 48, 1, 1_750_000],
  ['Solis', 'S5-GR1P5K', 'on_grid', 5000, null, 1, 720_000, 7500, 600],
];

function createInverterModel(row: InverterRow): DemoModel {
  const [brand, modelKey, inverterKind, watts, batteryVolts, phases, priceIqd, maxPvWatts, maxPvVolts] = row;
  const { name, description } = KINDS[inverterKind];
  const brandName = getArabicBrandName(brand);
  const phaseSuffix = phases === 3 ? ' ثلاثي الأطوار' : '';
  return {
    category: 'inverter',
    brand,
    modelKey,
    watts,
    titles: [
      `إنفرتر ${brandName} ${name} ${watts / 1000} كيلو واط${phaseSuffix}`,
      `إنفرتر ${brandName} ${watts} واط ${modelKey}`,
      `إنفرتر شمسي ${brandName} ${watts} واط${phaseSuffix}`,
    ],
    description,
    warrantyMonths: brand === 'Deye' ? 60 : 24,
    priceIqd,
    picture: PICTURES_BY_BRAND[brand],
    specs: {
      inverterKind,
      phases,
      solarCharger: maxPvWatts !== undefined,
      ...(batteryVolts && { batteryVolts }),
      ...(maxPvWatts && maxPvVolts && { maxPvWatts, maxPvVolts }),
    },
  };
}

export const INVERTER_MODELS = INVERTER_ROWS.map(createInverterModel);
