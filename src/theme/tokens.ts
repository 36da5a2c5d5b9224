export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { small: 8, control: 12, card: 16, pill: 999 };
export const ICON_SIZE = { small: 14, medium: 20, large: 24, hero: 32 };
/** Large enough for gloves. */
export const TOUCH_TARGET = 48;
export const BRAND_COLOR = '#155dfc';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  raisedSurface: string;
  border: string;
  placeholder: string;
  scrim: string;
  shadow: string;
  text: Record<Tone | 'primary' | 'onBrand', string>;
  tint: Record<Tone, string>;
  /** Distinguishes work profiles. */
  series: string[];
}

export type TextTone = keyof Theme['text'];

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#fafafa',
  surface: '#ffffff',
  raisedSurface: '#f4f4f5',
  border: '#e4e4e7',
  placeholder: '#71717a',
  scrim: '#09090b80',
  shadow: '0 1px 4px #09090b33',
  text: {
    primary: '#09090b',
    neutral: '#52525b',
    onBrand: '#ffffff',
    accent: '#1452e0',
    success: '#0a7a38',
    warning: '#a84400',
    danger: '#c8101e',
  },
  tint: {
    neutral: '#e9e9ec',
    accent: '#e8efff',
    success: '#e4f7ea',
    warning: '#fff0e0',
    danger: '#fdeaec',
  },
  series: ['#155dfc', '#0d9488', '#9333ea', '#ca8a04', '#db2777', '#52525b'],
};

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#09090b',
  surface: '#18181b',
  raisedSurface: '#27272a',
  border: '#333338',
  placeholder: '#8b8b94',
  scrim: '#000000b3',
  shadow: '0 1px 4px #00000080',
  text: {
    primary: '#fafafa',
    neutral: '#a1a1aa',
    onBrand: '#ffffff',
    accent: '#7aa7ff',
    success: '#3ddc84',
    warning: '#ffa14d',
    danger: '#ff7078',
  },
  tint: {
    neutral: '#303034',
    accent: '#16233f',
    success: '#10291b',
    warning: '#33210f',
    danger: '#38161a',
  },
  series: ['#5b8fff', '#2dd4bf', '#c084fc', '#facc15', '#f472b6', '#a1a1aa'],
};
