import { createContext, type PropsWithChildren, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import { space, styleFor } from '@/theme';

const PaddedContext = createContext(false);

const pageMargins = styleFor((marginBottom: number) => ({
  marginHorizontal: space.lg,
  marginBottom,
}));

/** A block's margins: its own on the bare page, none where its parent is padded. */
export const usePageMargins = (marginBottom: number) =>
  useContext(PaddedContext) ? undefined : pageMargins(marginBottom);

/** A view that spaces its children itself. */
export function Padded(props: ViewProps) {
  return (
    <PaddedContext value>
      <View {...props} />
    </PaddedContext>
  );
}

/** Starts a bare page again, for a modal opened from a padded place. */
export function BarePage({ children }: PropsWithChildren) {
  return <PaddedContext value={false}>{children}</PaddedContext>;
}

/** Lines up loose content, such as text or a button, with the groups around it. */
export function Inset({ children }: PropsWithChildren) {
  return (
    <Padded style={[usePageMargins(space.lg), { gap: space.md }]}>
      {children}
    </Padded>
  );
}
