import { type PropsWithChildren, useMemo } from 'react';
import { StatusBar } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
} from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fonts, ground, useColors, useIsDark } from '@/theme';

import { ActionSheetHost } from './ActionSheet';
import { Layer } from './Layer';

const paperFonts = configureFonts({ config: { fontFamily: fonts.medium } });

/** Everything that the kit's components need around them. */
export function KitProvider({ children }: PropsWithChildren) {
  const isDark = useIsDark();
  const colors = useColors();
  const theme = useMemo(() => {
    const base = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...base,
      fonts: paperFonts,
      colors: { ...base.colors, primary: colors.accent },
    };
  }, [isDark, colors]);

  return (
    <SafeAreaProvider style={ground(colors.page)}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeProvider theme={theme}>
        <ActionSheetHost>
          <Layer>{children}</Layer>
        </ActionSheetHost>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
