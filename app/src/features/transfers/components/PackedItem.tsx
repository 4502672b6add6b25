import {
  formatQuantity,
  type Package,
  sentQuantityProblem,
  type TransferLine,
} from '@dispensary/domain';

import { Button, ButtonRow, Text } from '@/components';
import { ItemInHand, QuantityEntry } from '@/features/scanning';

export type PackedLine = Pick<TransferLine, 'packageId' | 'sentQty' | 'newTag'>;

interface Props {
  item: Package;
  line: PackedLine;
  awaitsTag: boolean;
  onAwaitTag: (awaits: boolean) => void;
  onChange: (change: Partial<PackedLine>) => void;
  onRemove: () => void;
}

function splitNote({ newTag }: PackedLine, awaitsTag: boolean) {
  if (awaitsTag) return 'Scan or type the unused tag now.';
  return newTag
    ? `Splits off under ${newTag}.`
    : 'Splits off under a provisional tag, unless you scan a fresh one.';
}

export function PackedItem({
  item,
  line,
  awaitsTag,
  onAwaitTag,
  onChange,
  onRemove,
}: Props) {
  const isSplit = line.sentQty < item.quantity;

  function save({ quantity }: { quantity: number }) {
    const problem = sentQuantityProblem(item, quantity);
    if (problem) throw new Error(`The quantity ${problem}`);
    onChange({
      sentQty: quantity,
      ...(quantity === item.quantity && { newTag: null }),
    });
  }

  return (
    <ItemInHand
      name={item.productName}
      code={item.tag}
      reference={{
        label: 'In stock',
        value: formatQuantity(item.quantity, item.unitOfMeasure),
      }}
    >
      <QuantityEntry
        itemKey={item.id}
        label="Send"
        unit={item.unitOfMeasure}
        value={line.sentQty || null}
        onSave={save}
        onDropped={() => onChange({ sentQty: 0 })}
        prompt="focus"
      />
      {isSplit && (
        <Text variant="footnote" tone={awaitsTag ? 'accent' : 'secondary'}>
          {splitNote(line, awaitsTag)}
        </Text>
      )}
      <ButtonRow>
        <Button
          kind="destructive"
          size="small"
          label="Remove"
          onPress={onRemove}
        />
        {isSplit && (
          <Button
            kind="secondary"
            size="small"
            label={awaitsTag ? 'Not now' : 'Scan a fresh tag'}
            onPress={() => onAwaitTag(!awaitsTag)}
          />
        )}
      </ButtonRow>
    </ItemInHand>
  );
}
