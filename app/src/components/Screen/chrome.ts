import { createContext, type ReactNode } from 'react';

/** What the app around a screen adds to it. */
export interface ScreenChrome {
  banner?: ReactNode;
  headerAccessory?: ReactNode;
  onBack?: () => void;
  /** Returns the function to call once the title no longer holds. */
  onTitle?: (title: string) => () => void;
  /** The tab bar already keeps the screen clear of the home bar. */
  isAboveTabBar?: boolean;
}

export const ScreenChromeContext = createContext<ScreenChrome>({});
