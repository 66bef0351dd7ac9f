// Module data: California Energy Commission list, via NREL System Advisor Model. See NOTICE.md.
// Sizes, TOPCon labels, warranties and prices are model-compiled estimates, for demo listings only.
import type { PictureName } from '../pictures/product-pictures';
import { getArabicBrandName, type DemoModel } from './demo-model';

const BRANDS = {
  Jinko: { picture: 'bluePanel', pricePerWattIqd: 262 },
  LONGi: { picture: 'blackPanel', pricePerWattIqd: 270 },
  Trina: { picture: 'tealPanel', pricePerWattIqd: 255 },
  'Canadian Solar': { picture: 'navyPanel', pricePerWattIqd: 266 },
  'JA Solar': { picture: 'blackPanel', pricePerWattIqd: 248 },
  Risen: { picture: 'navyPanel', pricePerWattIqd: 232 },
  Astronergy: { picture: 'bluePanel', pricePerWattIqd: 238 },
} satisfies Record<string, { picture: PictureName; pricePerWattIqd: number }>;

type PanelRow = [
  brand: keyof typeof BRANDS,
  modelKey: string,
  watts: number,
  cellType: string,
  bifacial: boolean,
  voc: number,
  isc: number,
  vmp: number,
  imp: number,
  lengthMm: number,
  widthMm: number,
];

const PANEL_ROWS: PanelRow[] = [
  ['Jinko', 'JKM585N-72HL4-BDV', 585, 'topcon', true, 52.7, 14.01, 44, 13.29, 2278, 1134],
  ['Jinko', 'JKM580N-72HL4-BDV', 580, 'topcon', true, 52.5, 13.95, 43.9, 13.22, 2278, 1134],
  ['Jinko', 'JKM575N-72HL4-BDV', 575, 'topcon', true, 52.3, 13.89, 43.7, 13.15, 2278, 1134],
  ['Jinko', 'JKM600N-72HL4-BDV', 600, 'topcon', true, 53.3, 14.19, 44.5, 13.5, 2278, 1134],
  ['Jinko', 'JKM550M-7RL4-V', 550, 'mono', false, 53.3, 13.17, 43.8, 12.55, 2411, 1134],
  ['Jinko', 'JKM470M-7RL3-V', 470, 'mono', false, 52.1, 11.68, 43.3, 10.86, 2159, 1040],
  ['LONGi', 'LR5-72HPH-550M', 550, 'mono', false, 49.8, 13.98, 42, 13.12, 2196, 1134],
  ['LONGi', 'LR5-72HBD-540M', 540, 'mono', true, 49.5, 13.85, 41.7, 12.97, 2196, 1134],
  ['LONGi', 'LR4-72HPH-450M', 450, 'mono', false, 49.3, 11.6, 41.5, 10.85, 2038, 1040],
  ['LONGi', 'LR5-54HPH-420M', 420, 'mono', false, 37.8, 14.01, 31.7, 13.24, 1675, 1134],
  ['LONGi', 'LR6-60-280M', 280, 'mono', false, 38.5, 9.45, 31.4, 8.92, 1593, 992],
  ['Trina', 'TSM-600NEG19RC.20', 600, 'topcon', true, 48.4, 15.8, 40.3, 14.91, 2363, 1134],
  ['Trina', 'TSM-550DE19', 550, 'mono', false, 37.9, 18.52, 31.6, 17.4, 2363, 1096],
  ['Trina', 'TSM-650DE21', 650, 'mono', false, 45.3, 18.44, 37.4, 17.39, 2364, 1303],
  ['Trina', 'TSM-670DE21', 670, 'mono', false, 46.1, 18.62, 38.2, 17.55, 2364, 1303],
  ['Trina', 'TSM-400DE09.05', 400, 'mono', false, 41.2, 12.28, 34.2, 11.7, 1743, 1096],
  ['Trina', 'TSM-180DA01', 180, 'mono', false, 44.2, 5.35, 36.8, 4.9, 1562, 808],
  ['Canadian Solar', 'CS6W-550MS', 550, 'mono', false, 49.6, 14, 41.7, 13.2, 2196, 1134],
  ['Canadian Solar', 'CS7N-650MB-AG', 650, 'mono', true, 45, 18.39, 37.9, 17.16, 2356, 1303],
  ['Canadian Solar', 'CS7N-700TB-AG', 700, 'topcon', true, 47.9, 18.49, 40, 17.51, 2325, 1303],
  ['Canadian Solar', 'CS3Y-450P', 450, 'poly', false, 51.6, 11.28, 42.4, 10.62, 2202, 1040],
  ['Canadian Solar', 'CS1H-330MS', 330, 'mono', false, 43.5, 9.65, 36, 9.18, 1643, 992],
  ['JA Solar', 'JAM72S30-550/MR', 550, 'mono', false, 49.9, 14, 42, 13.11, 2222, 1134],
  ['JA Solar', 'JAM72D30-540/MB', 540, 'mono', true, 49.6, 13.86, 41.6, 12.97, 2222, 1134],
  ['Risen', 'RSM120-8-600M', 600, 'mono', false, 41.6, 18.32, 34.7, 17.3, 2149, 1303],
  ['Risen', 'RSM144-7-450M', 450, 'mono', false, 49.7, 11.5, 41.3, 10.9, 2125, 1040],
  ['Astronergy', 'CHSM66N-HC-690', 690, 'topcon', false, 47.8, 18.19, 39.7, 17.4, 2387, 1303],
  ['Astronergy', 'CHSM72M(DG)/F-BH-560', 560, 'mono', true, 50.7, 13.96, 42.6, 13.14, 2187, 1134],
];

function createPanelModel(row: PanelRow): DemoModel {
  const [brand, modelKey, watts, cellType, bifacial, voc, isc, vmp, imp, lengthMm, widthMm] = row;
  const brandName = getArabicBrandName(brand);
  const cellName = cellType === 'poly' ? 'بولي' : 'مونو';
  const feature = bifacial ? 'ثنائي الوجه' : cellName;
  const areaSquareMetres = (lengthMm * widthMm) / 1e6;
  const efficiency = Math.round(watts / areaSquareMetres) / 10;
  return {
    category: 'panel',
    brand,
    modelKey,
    watts,
    titles: [
      `لوح شمسي ${brandName} ${feature} ${watts} واط`,
      `لوح ${brandName} ${feature} ${watts} واط`,
      `لوح طاقة شمسية ${brandName} أصلي ${watts} واط`,
    ],
    description: bifacial
      ? 'لوح بزجاج مزدوج يولّد من الوجهين، فيزيد إنتاجه فوق الأسطح الفاتحة. يتحمّل حرارة الصيف والغبار، ولكل لوح رقم تسلسلي يمكن التحقق منه لدى المصنع.'
      : `لوح ${cellName} بإطار ألمنيوم وزجاج مقسّى، مناسب للبيوت والمحال والمزارع. يأتي بكيبل ووصلات MC4 جاهزة للربط.`,
    warrantyMonths: 144,
    priceIqd: watts * BRANDS[brand].pricePerWattIqd,
    picture: BRANDS[brand].picture,
    specs: { cellType, bifacial, efficiency, voc, isc, vmp, imp, size: `${lengthMm} × ${widthMm} × 30 mm` },
  };
}

export const PANEL_MODELS = PANEL_ROWS.map(createPanelModel);
