import { ActivityIndicator } from 'react-native';

import { space, useColors } from '@/theme';

export function Spinner({ label = 'Loading' }: { label?: string }) {
  return (
    <ActivityIndicator
      aria-label={label}
      color={useColors().secondary}
      style={{ padding: space.xl }}
    />
  );
}
