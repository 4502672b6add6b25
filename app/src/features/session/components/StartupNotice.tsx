import { StyleSheet, View } from 'react-native';

import { EmptyState, Spinner } from '@/components';
import { ground, useColors } from '@/theme';

interface Props {
  failed: boolean;
  onRetry(): void;
}

/** Fills the screen while saved data is being read, or when that has failed. */
export function StartupNotice({ failed, onRetry }: Props) {
  const { page } = useColors();
  return (
    <View role="main" style={[styles.page, ground(page)]}>
      {failed ? (
        <EmptyState
          icon="warning"
          title="Could not read this device’s storage"
          message="Nothing has been erased. Counts that were waiting to be sent are still there."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
