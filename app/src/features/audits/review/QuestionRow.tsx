import {
  describeCarry,
  entryDrafts,
  formatDelta,
  formatQuantity,
  importedChange,
  sumQuantities,
} from '@dispensary/domain';

import type { RowProps } from '@/components';

import { counterNames } from '../wording';
import { changeProps } from './CountedRow';
import { identityOf, LineRow } from './LineRow';
import type { LineProps } from './reviewActions';

function conflictProps({ line, review }: LineProps) {
  const amount = (quantity: number) =>
    formatQuantity(quantity, identityOf({ line, review }).unit);
  const rivals = line.parts.filter(part => part.disputed);
  const claims = rivals.map(
    part =>
      `${counterNames([part])} ${part.kind === 'units' ? 'scanned' : 'counted'} ${amount(part.quantity)}`,
  );
  return {
    explanation: `${claims.join('; ')}. Add them only if they counted different stock.`,
    actions: [
      ...rivals
        .filter(
          (part, index) =>
            rivals.findLastIndex(
              ({ quantity }) => quantity === part.quantity,
            ) === index,
        )
        .map(part => ({
          label: `Keep ${amount(part.quantity)}`,
          onPress: () =>
            review.decide(entryDrafts.keep(line, part, review.tally)),
        })),
      {
        label: `Add to ${amount(sumQuantities(rivals.map(part => part.quantity)))}`,
        onPress: () => review.decide(entryDrafts.add(line)),
      },
      { label: 'Recount', onPress: () => review.recount(line) },
    ],
  };
}

function importedProps({ line, review }: LineProps) {
  const { unit } = identityOf({ line, review });
  return {
    explanation: `Counted ${formatQuantity(line.rawQty ?? 0, unit)}, and then an import changed the book by ${formatDelta(importedChange(line.carried), unit)}. When did that stock move? If you cannot tell, recount.`,
    actions: [
      {
        label: 'All before the count',
        onPress: () => review.decide(entryDrafts.importsCameFirst(line)),
      },
      {
        label: 'All after it',
        onPress: () => review.decide(entryDrafts.confirm(line, true)),
      },
      { label: 'Recount', onPress: () => review.recount(line) },
    ],
  };
}

function unconfirmedProps({ line, review }: LineProps) {
  if (importedChange(line.carried) !== 0)
    return importedProps({ line, review });
  const answer = (countedFirst: boolean) => () =>
    review.decide(entryDrafts.confirm(line, countedFirst));
  return {
    explanation: `Stock moved while this was being counted. Was it counted first? If so: ${describeCarry(line, identityOf({ line, review }).unit)}.`,
    actions: [
      { label: 'Counted first', onPress: answer(true) },
      { label: 'Not counted first', onPress: answer(false) },
      { label: 'Recount', onPress: () => review.recount(line) },
    ],
  };
}

function oversoldProps(props: LineProps) {
  const { explanation, actions } = changeProps(props);
  return {
    explanation: `${explanation}. More has left than was counted.`,
    actions,
  };
}

/** C2, C7: a line whose counts a person must interpret. */
export function QuestionRow(props: LineProps & Partial<RowProps>) {
  const { state, expectedQty } = props.line;
  const propsOf =
    state === 'conflict'
      ? conflictProps
      : state === 'unconfirmed'
        ? unconfirmedProps
        : oversoldProps;
  return (
    <LineRow
      detail={`Expected ${formatQuantity(expectedQty, identityOf(props).unit)}`}
      {...propsOf(props)}
      {...props}
    />
  );
}
