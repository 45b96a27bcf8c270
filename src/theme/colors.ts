export const LIGHT_COLORS = {
  background: '#F3F5F4',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEEF',
  surfaceSelected: '#FFFFFF',
  border: '#D9E1E3',
  text: '#0B2534',
  textMuted: '#526873',
  header: '#023047',
  headerChip: '#1F485C',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#8DC9E5',
  onHeaderSuccess: '#63D993',
  primary: '#023047',
  onPrimary: '#FFFFFF',
  accent: '#FA8400',
  highlight: '#FFB603',
  onAccent: '#02202F',
  link: '#0A6E88',
  linkSoft: '#DFF1F6',
  success: '#12733F',
  successSoft: '#DFF3E6',
  warning: '#7F5200',
  warningSoft: '#FFF0CC',
  danger: '#B9261C',
  dangerSoft: '#FCE6E3',
  chart: '#1B8CA8',
  scrim: '#02141EA6',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';

export const DARK_COLORS: ThemeColors = {
  background: '#061720',
  surface: '#0D2531',
  surfaceMuted: '#163543',
  surfaceSelected: '#2B5465',
  border: '#21424F',
  text: '#EDF4F6',
  textMuted: '#9AB2BD',
  header: '#04202F',
  headerChip: '#213A47',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#8DC9E5',
  onHeaderSuccess: '#63D993',
  primary: '#8DC9E5',
  onPrimary: '#02202F',
  accent: '#FF9A2B',
  highlight: '#FFB603',
  onAccent: '#02202F',
  link: '#6CCBE3',
  linkSoft: '#0F3A49',
  success: '#63D993',
  successSoft: '#0F3826',
  warning: '#FFC94D',
  warningSoft: '#3B2E0B',
  danger: '#FF8F85',
  dangerSoft: '#431B18',
  chart: '#4FC0DC',
  scrim: '#00080DB8',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_TOKENS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  info: { foreground: 'link', background: 'linkSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const DEFAULT_MARKER_COLOR = '#219DBB';
export const MARKER_RING_COLOR = '#FFFFFF';
export const USER_LOCATION_COLOR = '#1A73E8';

export const MARKER_COLORS = [
  { name: 'Aqua', hex: DEFAULT_MARKER_COLOR },
  { name: 'Blue', hex: '#1F5FD6' },
  { name: 'Purple', hex: '#7B54C9' },
  { name: 'Pink', hex: '#D6418F' },
  { name: 'Red', hex: '#D7362B' },
  { name: 'Orange', hex: '#FA8400' },
  { name: 'Yellow', hex: '#FFB603' },
  { name: 'Green', hex: '#2E9B57' },
] as const;
