import { createRequire } from 'node:module';
import sharp from 'sharp';

/** Stroked paths on a 24 × 24 grid. */
const LOGO_GLYPHS = {
  sunrise: 'M7 14a5 5 0 0 1 10 0M3 14h18M12 4v2M5 7l1.5 1.5M19 7l-1.5 1.5M6 17.5h12M9 21h6',
  waves:
    'M3 7q2.25-3 4.5 0t4.5 0t4.5 0t4.5 0M3 12q2.25-3 4.5 0t4.5 0t4.5 0t4.5 0M3 17q2.25-3 4.5 0t4.5 0t4.5 0t4.5 0',
  bolt: 'M13.5 3L6 13.5h5L10.5 21L18 10.5h-5z',
  sun: 'M12 8a4 4 0 1 0 0 8a4 4 0 0 0 0-8M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
  panel: 'M5.5 4h13L21 16H3zM4.3 10h15.4M10 4L9 16M14 4l1 12M12 16v4M8 20h8',
  mountain: 'M2.5 20L9 8l4.5 8l2.5-4l5.5 8zM17 4a2 2 0 1 0 0 4a2 2 0 0 0 0-4',
  house: 'M3 11l9-8l9 8M5.5 9.5V20h13V9.5M12.8 10L10 14h4l-2.8 3.5',
  palm: 'M12 9q1.5 6 0 12M8 21h8M12 9Q8 3 3.5 7M12 9q4-6 8.5-2M12 9Q6 8 5 14M12 9q6-1 7 5M12 9V3',
  ziggurat: 'M2.5 20v-4h3v-4h3V8h7v4h3v4h3v4zM12 12v8M12 3v2',
  leaf: 'M5 19Q3 5 20 4q0 16-12.5 13.5M4 21q4-8 10-11',
};

export type LogoGlyph = keyof typeof LOGO_GLYPHS;

/** Each cover's sky, from top to horizon. */
export const COVER_SKIES = [
  ['#1D4CB0', '#FDBA74'],
  ['#0E7FC2', '#CDEBFA'],
  ['#3B2A78', '#FD7332'],
  ['#0B6B6B', '#FDE68A'],
] as const;

const ARABIC_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
);

export function drawLogo(glyph: LogoGlyph, colour: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-7 -7 38 38" width="240" height="240">
    <rect x="-7" y="-7" width="38" height="38" fill="${colour}"/>
    <path d="${LOGO_GLYPHS[glyph]}" fill="none" stroke="#0C1F3F" stroke-width="1.9"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

export function drawCover([skyColour, horizonColour]: readonly [string, string]): string {
  const panels = Array.from(
    { length: 8 },
    (_, index) => `<g transform="translate(${index * 156 + 10} 262) skewX(-18)">
      <path d="M30 110v34M112 110v34" stroke="#7C8AA3" stroke-width="6"/>
      <rect width="142" height="112" rx="3" fill="#1D4CB0" stroke="#E6EBF3" stroke-width="4"/>
      <path d="M35 0v112M71 0v112M107 0v112M0 37h142M0 75h142" stroke="#9DBDF0" stroke-width="1.5"/>
    </g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="450">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${skyColour}"/><stop offset="0.7" stop-color="${horizonColour}"/>
    </linearGradient>
    <rect width="1200" height="450" fill="url(#sky)"/>
    <circle cx="420" cy="185" r="120" fill="#FFF7D6" opacity="0.2"/>
    <circle cx="420" cy="185" r="62" fill="#FFF7D6"/>
    <path d="M0 270Q200 200 450 262T900 236T1200 250V450H0z" fill="#2E4161" opacity="0.55"/>
    <path d="M0 330Q300 290 620 322T1200 310V450H0z" fill="#0C1F3F"/>
    ${panels.join('')}
  </svg>`;
}

/** Renders a trade licence that is marked as a sample. */
export function renderLicence(storeName: string, ownerName: string): Promise<Buffer> {
  const paper = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="640">
    <rect width="900" height="640" fill="#FBF7EA"/>
    <g fill="none" stroke="#2F6B4F">
      <rect x="24" y="24" width="852" height="592" stroke-width="6"/>
      <rect x="38" y="38" width="824" height="564" stroke-width="1.5"/>
    </g>
    <g fill="none" stroke="#3D55A8" opacity="0.7" transform="translate(150 500)">
      <circle r="62" stroke-width="4"/><circle r="50" stroke-width="2" stroke-dasharray="4 5"/>
      <path d="${LOGO_GLYPHS.palm}" transform="scale(3) translate(-12 -12)"/>
    </g>
  </svg>`;
  const lines = [
    '<big><big>إجازة ممارسة نشاط تجاري</big></big>',
    `الاسم التجاري: ${storeName}`,
    `صاحب الإجازة: ${ownerName}`,
    'النشاط: تجارة معدات الطاقة الشمسية',
    '<small>نموذج للعرض، وليس وثيقة رسمية</small>',
  ];
  const text = {
    text: lines.join('\n'),
    font: 'IBM Plex Sans Arabic 30',
    fontfile: ARABIC_FONT_PATH,
    align: 'centre',
    spacing: 22,
    rgba: true,
  } as const;
  return sharp(Buffer.from(paper))
    .composite([{ input: { text } }])
    .jpeg()
    .toBuffer();
}
