import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  icon: 6,
  control: 8,
  group: 8,
  sheet: 10,
  pill: 999,
} as const;

export const size = {
  touch: 44,
  row: 50,
  iconTile: 30,
  narrow: 480,
  modal: 640,
  column: 720,
  wide: 1200,
} as const;

const DESK_WIDTH = 900;

/** Whether there is room for the side rail and for two panes. */
export const useIsDesk = () => useWindowDimensions().width >= DESK_WIDTH;
