/** The only definition of the design tokens. Tailwind and navigation both read it. */
export const lightColors = {
  background: '#F4F6FB',
  card: '#FFFFFF',
  text: '#111A2E',
  muted: '#5A667D',
  border: '#DFE5EF',
  tint: '#E8EEFA',
  header: '#12306B',
  'on-header': '#FFFFFF',
  'on-header-muted': '#C3D1EE',
  'on-header-danger': '#FFD0D2',
  'header-tint': '#314A7E',
  primary: '#12306B',
  'on-primary': '#FFFFFF',
  link: '#1D55C4',
  income: '#067150',
  'income-tint': '#E3F6EE',
  expense: '#2F6FE0',
  vat: '#6638C9',
  'vat-tint': '#F0EAFD',
  warning: '#9A5200',
  'warning-tint': '#FFF2DC',
  danger: '#C0262D',
  'danger-tint': '#FDEBEC',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0B1220',
  card: '#151F33',
  text: '#EEF2FA',
  muted: '#9AA7BF',
  border: '#26334D',
  tint: '#1E2C49',
  header: '#16305F',
  'on-header': '#FFFFFF',
  'on-header-muted': '#C3D1EE',
  'on-header-danger': '#FFD0D2',
  'header-tint': '#344A74',
  primary: '#A9C3F5',
  'on-primary': '#0B1220',
  link: '#A9C3F5',
  income: '#55D1A3',
  'income-tint': '#12352C',
  expense: '#7EAAF7',
  vat: '#BBA2F7',
  'vat-tint': '#2A2149',
  warning: '#F2B866',
  'warning-tint': '#3A2B12',
  danger: '#FF9398',
  'danger-tint': '#41191E',
};

/** Text and background colours of badges, icon tiles and notices. */
export const tones = {
  neutral: { foreground: 'muted', background: 'background' },
  primary: { foreground: 'primary', background: 'tint' },
  info: { foreground: 'link', background: 'tint' },
  income: { foreground: 'income', background: 'income-tint' },
  vat: { foreground: 'vat', background: 'vat-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/**
 * A phone clips text to its line box, and the dots of a final ي need a line of 1.57 em in IBM Plex
 * Sans Arabic. `figure` shows only amounts.
 */
export const typeScale = {
  figure: { fontSize: 36, lineHeight: 46, arabicLineHeight: 46, weight: 'semibold' },
  title: { fontSize: 26, lineHeight: 36, arabicLineHeight: 41, weight: 'semibold' },
  header: { fontSize: 18, lineHeight: 26, arabicLineHeight: 28, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 23, arabicLineHeight: 25, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, arabicLineHeight: 22, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 18, arabicLineHeight: 19, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof typeScale;

export const radii = { control: 12, card: 16, sheet: 24 };
export const PAGE_PADDING = 16;
export const MOTION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 1.6;
export const CARD_SHADOW = '0 1px 3px rgba(17, 26, 46, 0.07)';
export const FLOATING_SHADOW = '0 6px 16px rgba(17, 26, 46, 0.25)';
