import { createContext, useContext } from 'react';

const light = {
  page: '#F2F2F6',
  card: '#FFFFFF',
  sheet: '#F2F2F6',
  bar: '#FAFAFC',
  text: '#000000',
  secondary: '#5E5E63',
  separator: '#C7C7C9',
  /** Behind glyphs, search fields and quiet buttons. */
  fill: 'rgba(0, 0, 0, 0.05)',
  /** The chosen segment, above `fill`. */
  raised: '#FFFFFF',
  pressed: 'rgba(0, 0, 0, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  accent: '#1A5BCE',
  danger: '#BD2418',
  success: '#1B7030',
  warning: '#994D00',
  /** Under white labels, in both modes. */
  accentFill: '#1F63DB',
  onAccent: '#FFFFFF',
  scan: '#FFD633',
  onScan: '#000000',
  toast: '#323236',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#000000',
  card: '#1C1C1E',
  sheet: '#1C1C1E',
  bar: '#121214',
  text: '#FFFFFF',
  secondary: '#AEAEB4',
  separator: '#3E3E40',
  fill: 'rgba(255, 255, 255, 0.09)',
  raised: '#55555A',
  pressed: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  accent: '#7AB0FF',
  danger: '#FF8A7E',
  success: '#32D74B',
  warning: '#FF9F0A',
  scan: '#FFDE3B',
};

const darkInSheet: Colors = { ...dark, page: dark.sheet, card: '#2C2C2E' };

/** True inside sheets and modals, whose dark surfaces are a step lighter. */
export const ElevatedContext = createContext(false);

export const DarkContext = createContext(false);

export const useIsDark = () => useContext(DarkContext);

export function useColors(): Colors {
  const isElevated = useContext(ElevatedContext);
  if (!useIsDark()) return light;
  return isElevated ? darkInSheet : dark;
}

export type Tone =
  'default' | 'secondary' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColor = (colors: Colors, tone: Tone) =>
  colors[tone === 'default' ? 'text' : tone];
