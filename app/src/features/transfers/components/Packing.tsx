import { useState } from 'react';
import { v4 as newId } from 'uuid';

import {
  cleanCode,
  countOf,
  formatQuantity,
  type Package,
  sendingProblem,
  sentQuantityProblem,
  tagSchema,
  type Transfer,
} from '@dispensary/domain';

import { GroupedList, Row } from '@/components';
import { useRecords } from '@/data';
import { useStockIndex } from '@/features/audits/hooks';
import { useGuardScans } from '@/features/moves/hooks/useGuardScans';
import { usePackageScans } from '@/features/moves/hooks/usePackageScans';
import { ScanPanel, type ScanResult } from '@/features/scanning';
import { replace } from '@/navigation';

import { PackedItem, type PackedLine } from './PackedItem';
import { SendForm } from './SendForm';

/** Collects the packages of a new transfer or a draft. */
export function Packing({ draft }: { draft?: Transfer }) {
  const stock = useStockIndex();
  const discrepancies = useRecords('discrepancies');
  // Made once, so that a double tap or a retry is the same transfer.
  const [transferId] = useState(() => draft?.id ?? newId());
  const [lines, setLines] = useState<PackedLine[]>(draft?.lines ?? []);
  const [held, setHeld] = useState({ packageId: '', awaitsTag: false });
  const [isSending, setSending] = useState(false);
  const markSaved = useGuardScans(lines.length > 0 && lines !== draft?.lines);

  const hold = (packageId: string) => setHeld({ packageId, awaitsTag: false });
  const isHeld = (line: PackedLine) => line.packageId === held.packageId;
  function changeHeld(change: Partial<PackedLine>) {
    setLines(all =>
      all.map(line => (isHeld(line) ? { ...line, ...change } : line)),
    );
    if ('newTag' in change) setHeld(now => ({ ...now, awaitsTag: false }));
  }

  function pack({ id: packageId, quantity }: Package) {
    const isPacked = (all: PackedLine[]) =>
      all.some(line => line.packageId === packageId);
    setLines(all =>
      isPacked(all)
        ? all
        : [{ packageId, sentQty: quantity, newTag: null }, ...all],
    );
    hold(packageId);
    return isPacked(lines) ? 'repeat' : 'match';
  }
  // Only the server knows whether a regulator is owed a push.
  const scans = usePackageScans(
    item =>
      sendingProblem(
        item,
        discrepancies.filter(({ packageId }) => packageId === item.id),
        false,
      ),
    pack,
  );

  function takeFreshTag(code: string): ScanResult {
    const newTag = tagSchema.safeParse(cleanCode(code)).data;
    if (!newTag)
      return { outcome: 'unknown', message: 'A tag has 24 letters and digits' };
    if (stock.withTag(newTag)?.quantity)
      return { outcome: 'unknown', message: 'That tag is already in use' };
    changeHeld({ newTag });
    return { outcome: 'match', message: 'Fresh tag' };
  }

  function next() {
    const blank = lines.find(line => line.sentQty === 0);
    if (!blank) return setSending(true);
    hold(blank.packageId);
    throw new Error('Enter how much of this package to send');
  }

  function renderRow(line: PackedLine) {
    const item = stock.get(line.packageId);
    const unit = item?.unitOfMeasure ?? 'each';
    return (
      <Row
        label={item?.productName ?? 'No longer at this location: tap to remove'}
        code={item?.tag}
        value={line.sentQty ? formatQuantity(line.sentQty, unit) : 'How much?'}
        valueTone={
          item && !sentQuantityProblem(item, line.sentQty)
            ? 'default'
            : 'danger'
        }
        valueDetail={item && `of ${formatQuantity(item.quantity, unit)}`}
        selected={isHeld(line)}
        chevron={false}
        onPress={() =>
          item ? hold(item.id) : setLines(lines.filter(other => other !== line))
        }
      />
    );
  }

  const heldLine = lines.find(isHeld);
  const heldItem = stock.get(held.packageId);
  return (
    <>
      <ScanPanel
        isKnown={scans.isKnown}
        onScan={heldLine && held.awaitsTag ? takeFreshTag : scans.onScan}
        candidates={stock.packages}
        action={{
          label: 'Next',
          disabled: lines.length === 0,
          onPress: next,
        }}
        current={
          heldLine &&
          heldItem && (
            <PackedItem
              item={heldItem}
              line={heldLine}
              awaitsTag={held.awaitsTag}
              onAwaitTag={awaitsTag => setHeld({ ...held, awaitsTag })}
              onChange={changeHeld}
              onRemove={() => setLines(lines.filter(line => !isHeld(line)))}
            />
          )
        }
      >
        <GroupedList
          sections={[
            {
              key: 'lines',
              caption: `${countOf(lines.length, 'package')} to send`,
              data: lines,
            },
          ]}
          keyOf={line => line.packageId}
          renderRow={renderRow}
          empty={{
            icon: 'scan',
            title: 'Scan what you are sending',
            message:
              'Or type part of a name or tag. All of a package goes unless you enter less.',
          }}
        />
      </ScanPanel>
      {isSending && (
        <SendForm
          transferId={transferId}
          lines={lines}
          onClose={() => setSending(false)}
          onSaved={() => {
            markSaved();
            replace('Transfer', { transferId });
          }}
        />
      )}
    </>
  );
}
