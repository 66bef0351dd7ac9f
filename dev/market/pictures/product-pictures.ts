import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '@nahar/server/platform/context';
import { CATEGORIES } from '@nahar/shared/catalogue/types';
import { storeSvgPhoto } from './store-svg-photo';

interface Picture {
  /** A category, for the app's own drawing of it, or the name of a file in `drawings/`. */
  drawing: string;
  /** The colours to replace in the drawing. */
  colours?: Record<string, string>;
}

const CATEGORY_DRAWING_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/src/assets/art');
const DEMO_DRAWING_DIRECTORY = path.join(import.meta.dirname, 'drawings');

const EDGE_PIXELS = 640;
/** The whole item, then a close-up. */
const VIEW_BOXES = ['-10 -10 220 220', '32 38 112 112'];

const BLUE_ACCENT = {
  '#FD8F5A': '#5BA5FB',
  '#FF9A62': '#5BA5FB',
  '#EE5A1C': '#2468DE',
  '#E8501C': '#2468DE',
  '#C4470F': '#173F96',
  '#B93E0E': '#173F96',
  '#9C3208': '#112C70',
};

const PICTURES = {
  bluePanel: { drawing: 'panel' },
  blackPanel: {
    drawing: 'panel',
    colours: { '#3F86F0': '#566173', '#1D4CB0': '#2B3340', '#112C70': '#10151F', '#9DBDF0': '#A3AFC4' },
  },
  tealPanel: {
    drawing: 'panel',
    colours: { '#3F86F0': '#1FA2DC', '#1D4CB0': '#0A63A3', '#112C70': '#073B66' },
  },
  navyPanel: {
    drawing: 'panel',
    colours: { '#3F86F0': '#3D55A8', '#1D4CB0': '#1E2D73', '#112C70': '#0D1540' },
  },
  orangeBattery: { drawing: 'battery' },
  blueBattery: { drawing: 'battery', colours: BLUE_ACCENT },
  maroonBattery: {
    drawing: 'battery',
    colours: {
      '#FFFFFF': '#B8434E',
      '#D3DBE8': '#8A2530',
      '#A9B5C9': '#7A1F29',
      '#8391AA': '#5C151D',
      '#64738F': '#3F0D13',
    },
  },
  orangeWallBattery: { drawing: 'wall-battery' },
  blueWallBattery: { drawing: 'wall-battery', colours: BLUE_ACCENT },
  blackRackBattery: { drawing: 'rack-battery' },
  blueRackBattery: {
    drawing: 'rack-battery',
    colours: { '#566173': '#4C7BD0', '#333C4B': '#27499A', '#7B8799': '#D3DBE8', '#2B3340': '#8794AA' },
  },
  orangeInverter: { drawing: 'inverter' },
  blueInverter: { drawing: 'inverter', colours: BLUE_ACCENT },
  greenInverter: {
    drawing: 'inverter',
    colours: { '#FD8F5A': '#84CC4B', '#E8501C': '#3F9426', '#9C3208': '#1F5412', '#EE5A1C': '#3F9426' },
  },
  graphiteInverter: {
    drawing: 'inverter',
    colours: { '#FD8F5A': '#66738A', '#E8501C': '#333C4B', '#9C3208': '#10151F' },
  },
  blueController: { drawing: 'controller' },
  graphiteController: {
    drawing: 'controller',
    colours: { '#4C9FFA': '#8793A6', '#1F58C8': '#4A5568', '#173F96': '#2B3340' },
  },
  orangeController: {
    drawing: 'controller',
    colours: { '#4C9FFA': '#FFA45C', '#1F58C8': '#E8601C', '#173F96': '#A83602', '#FD7332': '#D92D20' },
  },
  redCable: { drawing: 'cable' },
  blackCable: {
    drawing: 'cable',
    colours: { '#F4622A': '#4A5568', '#A82C0C': '#10151F', '#FFC19C': '#C2CCDC' },
  },
  greenCable: {
    drawing: 'cable',
    colours: { '#F4622A': '#2FA84F', '#A82C0C': '#14602B', '#FFC19C': '#FDE047' },
  },
  orangeBreaker: { drawing: 'accessory' },
  blueBreaker: { drawing: 'accessory', colours: BLUE_ACCENT },
  frame: { drawing: 'frame' },
  protectionBoard: { drawing: 'protection-board' },
  connectors: { drawing: 'connectors' },
} satisfies Record<string, Picture>;

export type PictureName = keyof typeof PICTURES;

async function storePicture(context: ServerContext, { drawing, colours = {} }: Picture): Promise<string[]> {
  const isCategory = CATEGORIES.some((category) => category === drawing);
  const directory = isCategory ? CATEGORY_DRAWING_DIRECTORY : DEMO_DRAWING_DIRECTORY;
  const source = await readFile(path.join(directory, `${drawing}.svg`), 'utf8');
  const svg = source.replace(/#[0-9A-F]{6}/g, (colour) => colours[colour] ?? colour);
  const views = VIEW_BOXES.map((viewBox) =>
    svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}" width="${EDGE_PIXELS}" height="${EDGE_PIXELS}"`),
  );
  return Promise.all(views.map((view) => storeSvgPhoto(context, 'product', view)));
}

/** Renders every picture and returns each one's photo URLs. */
export async function storeProductPictures(context: ServerContext): Promise<Record<PictureName, string[]>> {
  const entries = Object.entries(PICTURES).map(async ([name, picture]) => [
    name,
    await storePicture(context, picture),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
