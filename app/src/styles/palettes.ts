/** Every colour that is used as text keeps 4.5:1 on the page, on a card and on its own `…Fill`. */
export const lightPalette = {
  header: '#1D1283',
  onHeader: '#FFFFFF',
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  outline: '#8B92A0',
  backdrop: 'rgba(10, 8, 40, 0.55)',
  text: '#1F2937',
  muted: '#636A78',
  mutedFill: '#F0F1F4',
  primary: '#1D1283',
  onPrimary: '#FFFFFF',
  attention: '#E20062',
  onAttention: '#FFFFFF',
  accent: '#492ED1',
  accentFill: '#EEEBFC',
  success: '#047857',
  successFill: '#E3F7EF',
  warning: '#A84D08',
  warningFill: '#FEF3DC',
  danger: '#C81E1E',
  dangerFill: '#FDECEC',
  info: '#1D5BD8',
  infoFill: '#E8F0FE',
};

export type Palette = typeof lightPalette;
export type Color = keyof Palette;

/** The colours that come with a matching `…Fill`. */
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export const darkPalette: Palette = {
  header: '#17105E',
  onHeader: '#FFFFFF',
  page: '#0F0F1A',
  card: '#1B1B2B',
  border: '#2E2E44',
  outline: '#73738F',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#F1F1F7',
  muted: '#A6A8BC',
  mutedFill: '#28283C',
  primary: '#624AE8',
  onPrimary: '#FFFFFF',
  attention: '#E20062',
  onAttention: '#FFFFFF',
  accent: '#B3A6FF',
  accentFill: '#2A2457',
  success: '#4ADEA3',
  successFill: '#12352B',
  warning: '#FBBF4B',
  warningFill: '#3A2C10',
  danger: '#FF9494',
  dangerFill: '#421C22',
  info: '#8DB8FF',
  infoFill: '#182C4F',
};

/** For the full-indigo screens before sign-in, in light and dark mode alike. */
export const brandPalette: Palette = {
  ...darkPalette,
  page: '#1D1283',
  card: '#2D2294',
  border: '#4A40AC',
  outline: '#8F87D6',
  text: '#FFFFFF',
  muted: '#CBC7F2',
  mutedFill: '#2D2294',
  primary: '#FFFFFF',
  onPrimary: '#1D1283',
  accent: '#FFFFFF',
  accentFill: '#3B30A3',
  danger: '#FFB8C6',
  dangerFill: '#5A1A73',
};
