import { StyleSheet, View } from 'react-native';

import { Button, PickerRow } from '@/components';
import type { Selection } from '@/hooks/useSelection';
import { space } from '@/theme';

import { CountedRow } from './CountedRow';
import { identityOf } from './LineRow';
import { REASON_OPTIONS } from './reasons';
import type { LineProps } from './reviewActions';

interface Props extends LineProps {
  selection: Selection;
  /** A submit has been refused for want of a reason. */
  insists: boolean;
  onOpen: () => void;
}

export function DifferenceRow({ selection, insists, onOpen, ...props }: Props) {
  const { line, review } = props;
  return (
    <>
      <CountedRow
        {...props}
        onPress={onOpen}
        {...selection.rowProps(line.id)}
      />
      <View style={styles.reason}>
        <View style={styles.picker}>
          <PickerRow
            label="Reason"
            options={REASON_OPTIONS}
            value={line.reason}
            onChange={reason => void review.explain([line], reason)}
            error={insists && !line.reason ? 'is required' : undefined}
          />
        </View>
        <Button
          kind="plain"
          size="small"
          icon="edit"
          label="Note"
          accessibilityLabel={`Note: ${identityOf(props).name}`}
          onPress={onOpen}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingRight: space.sm,
  },
  // Clips the picker's own separator, so that it reads as part of the line above.
  picker: { flex: 1, marginTop: -1 },
});
