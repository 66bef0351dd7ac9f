import type { PictureName } from '../pictures/product-pictures';
import { getArabicBrandName, type DemoModel } from './demo-model';

const DESCRIPTIONS = {
  mppt: 'يتتبّع أعلى قدرة للألواح فيشحن أسرع، ويحمي البطارية من الشحن الزائد. يعمل مع بطاريات الجل والرصاص والليثيوم.',
  pwm: 'منظّم بسيط للمنظومات الصغيرة: إنارة، كاميرات، وشحن هواتف. بشاشة تعرض جهد البطارية وتيار الشحن.',
};

type ControllerRow = [
  brand: string,
  modelKey: string,
  controllerKind: keyof typeof DESCRIPTIONS,
  amps: number,
  maxPvVolts: number,
  systemVolts: string,
  priceIqd: number,
  picture: PictureName,
];

const CONTROLLER_ROWS: ControllerRow[] = [
  ['Victron', 'BlueSolar MPPT 75/15', 'mppt', 15, 75, '12/24 V', 95_000, 'blueController'],
  ['Victron', 'SmartSolar MPPT 100/50', 'mppt', 50, 100, '12/24 V', 290_000, 'blueController'],
  ['Victron', 'SmartSolar MPPT 150/70', 'mppt', 70, 150, '12/24/48 V', 610_000, 'blueController'],
  ['EPEVER', 'Tracer 4210AN', 'mppt', 40, 100, '12/24 V', 135_000, 'graphiteController'],
  ['EPEVER', 'Tracer 6415AN', 'mppt', 60, 150, '12/24/36/48 V', 295_000, 'graphiteController'],
  ['EPEVER', 'Tracer 10415AN', 'mppt', 100, 150, '12/24/36/48 V', 470_000, 'graphiteController'],
  ['PowMr', 'POW-M60-PRO', 'mppt', 60, 160, '12/24/36/48 V', 115_000, 'orangeController'],
  ['Felicity', 'PWM 30A', 'pwm', 30, 50, '12/24 V', 25_000, 'orangeController'],
];

function createControllerModel(row: ControllerRow): DemoModel {
  const [brand, modelKey, controllerKind, amps, maxPvVolts, systemVolts, priceIqd, picture] = row;
  const brandName = getArabicBrandName(brand);
  return {
    category: 'controller',
    brand,
    modelKey,
    titles: [
      `منظّم شحن ${amps} أمبير ${controllerKind.toUpperCase()} من ${brandName}`,
      `منظّم شحن شمسي ${brandName} بتيار ${amps} أمبير`,
    ],
    description: DESCRIPTIONS[controllerKind],
    warrantyMonths: brand === 'Victron' ? 60 : 12,
    priceIqd,
    picture,
    specs: { controllerKind, amps, maxPvVolts, systemVolts },
  };
}

export const CONTROLLER_MODELS = CONTROLLER_ROWS.map(createControllerModel);
