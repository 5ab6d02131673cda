const light = {
  background: '#F4F7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF6EE',
  border: '#DCE8DF',
  progressTrack: '#E2ECE5',
  progressFill: '#087347',
  switchTrack: '#8793A3',
  scrim: '#0B122099',
  text: '#0F172A',
  textSecondary: '#526B5D',
  primary: '#033921',
  onPrimary: '#FFFFFF',
  link: '#075331',
  highlight: '#D97706',
  brand: '#033921',
  brandAccent: '#6EE7B7',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#CBE8D6',
  success: '#065F46',
  successBackground: '#D1FAE5',
  warning: '#92400E',
  warningBackground: '#FEF3C7',
  danger: '#991B1B',
  dangerBackground: '#FEE2E2',
  info: '#1E40AF',
  infoBackground: '#DBEAFE',
  neutral: '#475569',
  neutralBackground: '#F1F5F9',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

/** Each tone has a text colour of its own name and a `<tone>Background`. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

const dark: Colors = {
  background: '#0B1220',
  surface: '#131D2E',
  surfaceVariant: '#1A2A38',
  border: '#243247',
  progressTrack: '#243247',
  progressFill: '#34D399',
  switchTrack: '#64748B',
  scrim: '#000000B3',
  text: '#E6EEF3',
  textSecondary: '#94A3B8',
  primary: '#6EE7B7',
  onPrimary: '#032417',
  link: '#6EE7B7',
  highlight: '#F59E0B',
  brand: '#07472C',
  brandAccent: '#6EE7B7',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#CBE8D6',
  success: '#6EE7B7',
  successBackground: '#0C3B2C',
  warning: '#FCD34D',
  warningBackground: '#422C0B',
  danger: '#FCA5A5',
  dangerBackground: '#461A1F',
  info: '#93C5FD',
  infoBackground: '#172F5C',
  neutral: '#CBD5E1',
  neutralBackground: '#243247',
};

export const palettes = { light, dark };

/** Google's branding guidelines fix the colours of its sign-in button. */
export const googleColors = {
  background: '#FFFFFF',
  text: '#1F1F1F',
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335',
};
