export const lightColors = {
  background: '#FFFFFF',
  elevated: '#FFFFFF',
  sunken: '#FAFAFA',
  surface: '#F4F4F5',
  surfaceStrong: '#E9E9EC',
  border: '#E9E9EC',
  /** The selected segment of a segmented control. */
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  text: '#18181B',
  textSecondary: '#5B5B62',
  textTertiary: '#6B6B74',
  primary: '#18181B',
  onPrimary: '#FFFFFF',
  highlight: '#0A5FD0',
  highlightSoft: '#E3EEFF',
  success: '#137333',
  successSoft: '#E4F5EA',
  warning: '#A14A08',
  warningSoft: '#FEF3E2',
  danger: '#C81E1E',
  dangerSoft: '#FDECEC',
  syntaxKeyword: '#8A2BC2',
  syntaxType: '#0A5FD0',
  syntaxString: '#137333',
  syntaxNumber: '#A14A08',
  syntaxComment: '#6B6B74',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: '#0B0B0D',
  elevated: '#18181B',
  sunken: '#000000',
  surface: '#17171A',
  surfaceStrong: '#27272A',
  border: '#27272A',
  thumb: '#3A3A40',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FAFAFA',
  textSecondary: '#D6D6DB',
  textTertiary: '#A5A5AE',
  primary: '#FAFAFA',
  onPrimary: '#0B0B0D',
  highlight: '#85B8FF',
  highlightSoft: '#152238',
  success: '#4ADE80',
  successSoft: '#0F2417',
  warning: '#FBBF24',
  warningSoft: '#2A200B',
  danger: '#F87171',
  dangerSoft: '#2B1314',
  syntaxKeyword: '#D8A8FF',
  syntaxType: '#85B8FF',
  syntaxString: '#86E3A8',
  syntaxNumber: '#FBC56A',
  syntaxComment: '#A5A5AE',
};

export type Tone = 'neutral' | 'highlight' | 'success' | 'warning' | 'danger';

export const toneRoles: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'text', background: 'surfaceStrong' },
  highlight: { foreground: 'highlight', background: 'highlightSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

// Content colours are the same in both schemes.
export const chartColors = ['#6C9BFF', '#B98AE8', '#F5B84D', '#5BC689', '#FF8FA3', '#8E8E96'] as const;

export const brandGradient = ['#0A5FD0', '#6AAEFF'] as const;
export const onBrandGradient = '#FFFFFF';

export const projectGradients = [
  ['#FF9AAE', '#FFD0D8'],
  ['#9DB8FF', '#CBD8FF'],
  ['#F5CE55', '#FBE6A2'],
  ['#7DD3A0', '#B8EBCB'],
  ['#C9A5F5', '#E5D3FC'],
  ['#FFB07C', '#FFD9BD'],
  ['#74D0DE', '#B9ECF2'],
] as const;
export const onProjectGradient = '#18181B';
