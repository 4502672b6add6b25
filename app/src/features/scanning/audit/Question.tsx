import { ScrollView, StyleSheet, View } from 'react-native';

import { countOf, formatQuantity, type Tally } from '@dispensary/domain';

import { Button, ButtonRow, Row, Text } from '@/components';
import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { space } from '@/theme';

import { useScannerInputs } from '../components/ScannerContext';
import type { ScanAnswer, ScanQuestion } from './useAuditScanning';

interface Props {
  question: ScanQuestion;
  tally: Tally;
  onSettle: (question: ScanQuestion, answer?: ScanAnswer) => Promise<void>;
}

/** C4, C5: asks, where counting a scan would be a guess. */
export function Question({ question, tally, onSettle }: Props) {
  const { inTurn } = useScannerInputs();
  const roomName = useRoomName();
  const { plan, codes } = question;
  const settle = (answer?: ScanAnswer) =>
    inTurn(() => onSettle(question, answer));

  if (plan.outcome === 'choose') {
    return (
      <View role="group" aria-label="Question" style={styles.question}>
        <Text variant="headline">Which package is this from?</Text>
        <ScrollView
          style={styles.choices}
          nestedScrollEnabled
          keyboardShouldPersistTaps="always"
        >
          {plan.packages.map(pkg => (
            <Row
              key={pkg.id}
              label={pkg.productName}
              code={pkg.tag}
              value={roomName(pkg.roomId)}
              onPress={() => settle({ chosen: pkg })}
            />
          ))}
        </ScrollView>
        <Button
          kind="secondary"
          label={`Discard ${countOf(codes.length, 'scan')}`}
          onPress={() => settle()}
        />
      </View>
    );
  }

  const line = tally.line(plan.lineId);
  const name = line && tally.packageOf(line)?.productName;
  return (
    <View role="group" aria-label="Question" style={styles.question}>
      <Text variant="headline">
        Add to the {formatQuantity(line?.countedQty ?? 0, 'each')} already
        counted?
      </Text>
      <Text variant="footnote" tone="secondary">
        What you scanned may be in the count of {name ?? 'this product'}{' '}
        already.
      </Text>
      <ButtonRow>
        <Button
          grow
          kind="secondary"
          label="Don’t add"
          onPress={() => settle()}
        />
        <Button
          grow
          label={`Add ${codes.length}`}
          onPress={() => settle({ agreed: true })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  choices: { maxHeight: 160 },
});
