import { BATTERY_TYPE_LABELS } from '@nahar/shared/catalogue/labels';
import type { BatteryType } from '@nahar/shared/catalogue/types';
import type { PictureName } from '../pictures/product-pictures';
import { getArabicBrandName, type DemoModel } from './demo-model';

type BatteryRow = [
  brand: string,
  modelKey: string,
  batteryType: BatteryType,
  volts: number,
  capacityAh: number,
  priceIqd: number,
  picture: PictureName,
];

const BATTERY_ROWS: BatteryRow[] = [
  ['Pylontech', 'US5000', 'lithium', 48, 100, 1_450_000, 'blackRackBattery'],
  ['Pylontech', 'US3000C', 'lithium', 48, 74, 1_150_000, 'blackRackBattery'],
  ['Dyness', 'BX51100', 'lithium', 51.2, 100, 1_200_000, 'blueRackBattery'],
  ['Dyness', 'PowerBrick', 'lithium', 51.2, 280, 2_650_000, 'blueWallBattery'],
  ['Deye', 'SE-G5.1 Pro', 'lithium', 51.2, 100, 1_250_000, 'blueRackBattery'],
  ['Felicity', 'LPBF48200-M', 'lithium', 51.2, 200, 1_900_000, 'orangeWallBattery'],
  ['Must', 'LP16-48200', 'lithium', 51.2, 200, 1_850_000, 'blueWallBattery'],
  ['Motoma', 'M68PW PRO', 'lithium', 25.6, 200, 1_100_000, 'orangeWallBattery'],
  ['Motoma', 'M90 PRO', 'lithium', 51.2, 320, 2_850_000, 'orangeWallBattery'],
  ['Ritar', 'DG12-200', 'gel', 12, 200, 320_000, 'orangeBattery'],
  ['Ritar', 'DG12-150', 'gel', 12, 150, 250_000, 'orangeBattery'],
  ['Ritar', 'DG12-100', 'gel', 12, 100, 175_000, 'orangeBattery'],
  ['Victron', 'Gel Deep Cycle 12V/220Ah', 'gel', 12, 220, 560_000, 'blueBattery'],
  ['Trojan', 'T-105', 'lead_acid', 6, 225, 245_000, 'maroonBattery'],
  ['Trojan', '8D-AGM', 'lead_acid', 12, 230, 480_000, 'maroonBattery'],
  ['Eastman', 'Tubular Deep Cycle 200Ah', 'lead_acid', 12, 200, 235_000, 'blueBattery'],
];

const CHEMISTRIES: Record<BatteryType, { cycles: number; warrantyMonths: number; description: string }> = {
  lithium: {
    cycles: 6000,
    warrantyMonths: 60,
    description:
      'بطارية ليثيوم فوسفات الحديد بنظام حماية مدمج. تتواصل مع أغلب الإنفرترات الهجينة، ويمكن ربط أكثر من واحدة على التوازي عند التوسعة.',
  },
  gel: {
    cycles: 1200,
    warrantyMonths: 12,
    description:
      'بطارية جل مغلقة للتفريغ العميق، لا تحتاج إلى ماء أو صيانة. يطول عمرها إذا وُضعت في مكان مظلّل جيد التهوية.',
  },
  lead_acid: {
    cycles: 1000,
    warrantyMonths: 12,
    description:
      'بطارية رصاص للتفريغ العميق، خيار اقتصادي للمنظومات الصغيرة وساعات القطع القصيرة. تُسلَّم مشحونة ومفحوصة.',
  },
};

function createBatteryModel([
  brand,
  modelKey,
  batteryType,
  volts,
  capacityAh,
  priceIqd,
  picture,
]: BatteryRow): DemoModel {
  const { cycles, warrantyMonths, description } = CHEMISTRIES[batteryType];
  const name = `بطارية ${BATTERY_TYPE_LABELS[batteryType].ar} ${getArabicBrandName(brand)}`;
  const kwh = Math.round((volts * capacityAh) / 10) / 100;
  const titles = [
    `${name} ${capacityAh} أمبير ${volts} فولت`,
    batteryType === 'lithium' ? `${name} ${kwh} كيلو واط ساعة` : `${name} تفريغ عميق ${capacityAh} أمبير`,
  ];
  return {
    category: 'battery',
    brand,
    modelKey,
    batteryType,
    capacityAh,
    titles,
    description,
    warrantyMonths,
    priceIqd,
    picture,
    specs: { volts, kwh, cycles },
  };
}

export const BATTERY_MODELS = BATTERY_ROWS.map(createBatteryModel);
