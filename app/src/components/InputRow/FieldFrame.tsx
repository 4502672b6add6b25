import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren } from 'react';

import { size, space } from '@/theme';

import { Hairline } from '../Cell';
import { Text } from '../Text';

interface FieldProblemProps {
  label: string;
  error?: string;
}

/** A lowercase message, such as "cannot be negative", follows its field's label. */
export function FieldProblem({ label, error }: FieldProblemProps) {
  if (!error) return null;
  return (
    <Text role="alert" variant="footnote" tone="danger" style={styles.error}>
      {/^[a-z]/.test(error) ? `${label} ${error}` : error}
    </Text>
  );
}

export function FieldFrame({
  children,
  ...problem
}: PropsWithChildren<FieldProblemProps>) {
  return (
    <View>
      <Hairline />
      <View style={styles.line}>{children}</View>
      <FieldProblem {...problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.row,
    paddingHorizontal: space.lg,
  },
  error: { paddingHorizontal: space.lg, paddingBottom: 10 },
});
