import type { ScanOutcome } from '../types';

// A camera picture is the same in light and dark mode, and so are these.
export const VIEWFINDER = {
  ground: '#161618',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#FFFFFF',
  quietText: '#C7C7CC',
};

export const OUTCOME_COLORS: Record<ScanOutcome, string> = {
  match: '#4CE066',
  repeat: '#FFB340',
  unknown: '#FF7A6E',
};
