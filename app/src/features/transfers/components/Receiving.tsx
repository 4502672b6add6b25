import { useState } from 'react';

import {
  formatProgress,
  formatQuantity,
  lineForTag,
  type Transfer,
  type TransferLine,
} from '@dispensary/domain';

import { GroupedList, Row } from '@/components';
import {
  ItemInHand,
  QuantityEntry,
  ScanPanel,
  type ScanResult,
} from '@/features/scanning';
import { replace } from '@/navigation';

import { useReceivedQuantities } from '../useReceivedQuantities';
import { AcceptForm } from './AcceptForm';

const wornTag = (line: TransferLine) => line.newTag ?? line.sourceTag;

/** T3: counts the arriving packages. No quantity is filled in unasked. */
export function Receiving({ transfer }: { transfer: Transfer }) {
  const { lines } = transfer;
  const { received, receive } = useReceivedQuantities(transfer.id);
  const [held, setHeld] = useState<TransferLine>();
  const [isAccepting, setAccepting] = useState(false);
  const counted = Object.keys(received).length;

  function onScan(code: string): ScanResult {
    const line = lineForTag(lines, code);
    if (!line)
      return { outcome: 'unknown', message: 'Not a tag of this transfer' };
    setHeld(line);
    return {
      outcome: line.packageId in received ? 'repeat' : 'match',
      message: line.productName,
    };
  }

  function next() {
    const uncounted = lines.find(line => !(line.packageId in received));
    if (!uncounted) return setAccepting(true);
    setHeld(uncounted);
    throw new Error(
      `Count ${uncounted.productName} first. Enter 0 if it did not arrive`,
    );
  }

  function renderRow(line: TransferLine) {
    const quantity = received[line.packageId];
    const matches = quantity === line.sentQty;
    const result = quantity !== undefined && {
      value: formatQuantity(quantity, line.unitOfMeasure),
      iconBadge: matches
        ? ({ icon: 'done', tone: 'success' } as const)
        : ({ icon: 'warning', tone: 'warning' } as const),
    };
    return (
      <Row
        {...result}
        icon="package"
        label={line.productName}
        code={wornTag(line)}
        valueDetail={`${formatQuantity(line.sentQty, line.unitOfMeasure)} sent`}
        dimmed={!result}
        selected={line.packageId === held?.packageId}
        chevron={false}
        onPress={() => setHeld(line)}
      />
    );
  }

  return (
    <>
      <ScanPanel
        onScan={onScan}
        isKnown={code => Boolean(lineForTag(lines, code))}
        candidates={lines.map(line => ({ ...line, tag: wornTag(line) }))}
        action={{ label: 'Next', onPress: next }}
        current={
          held && (
            <ItemInHand
              name={held.productName}
              code={wornTag(held)}
              reference={{
                label: 'Sent',
                value: formatQuantity(held.sentQty, held.unitOfMeasure),
              }}
            >
              <QuantityEntry
                itemKey={held.packageId}
                label="Received"
                unit={held.unitOfMeasure}
                value={received[held.packageId] ?? null}
                onSave={({ quantity }) => receive(held.packageId, quantity)}
                shortcut={{ label: 'Matches', quantity: held.sentQty }}
                prompt="focus"
              />
            </ItemInHand>
          )
        }
      >
        <GroupedList
          sections={[
            {
              key: 'lines',
              caption: `${formatProgress(counted, lines.length)} counted`,
              data: lines,
            },
          ]}
          keyOf={line => line.packageId}
          renderRow={renderRow}
        />
      </ScanPanel>
      {isAccepting && (
        <AcceptForm
          transfer={transfer}
          received={received}
          onClose={() => setAccepting(false)}
          onAccepted={() => replace('Transfer', { transferId: transfer.id })}
        />
      )}
    </>
  );
}
