import { useEffect, useRef, useState } from 'react';

import {
  readTypedCount,
  type TypedCount,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { toast } from '@/components';
import { useServerNow } from '@/data';
import { useFocused } from '@/hooks/useFocused';

import { useScannerInputs } from '../components/ScannerContext';

export type DraftField = 'quantity' | 'tare';

interface Draft extends Record<DraftField, string> {
  /** One for each character of the quantity, as a scanner's keys come and go again. */
  keyTimes: string[];
}

const BLANK: Draft = { quantity: '', tare: '', keyTimes: [] };

/** C1: a count dates from its typing, since the store may sell before it is saved. */
export type SaveCount = (count: TypedCount, typedAt?: string) => unknown;

interface Options {
  itemKey: string;
  unit: UnitOfMeasure;
  saved: Record<DraftField, number | null>;
  onSave: SaveCount;
  /** The item was left with something typed that could not be saved. */
  onDropped?: () => void;
}

/**
 * What is being typed for one item. It is saved by `save`, and also before the
 * next scan and when the item or screen is left, so that it is never dropped.
 */
export function useQuantityDraft({
  itemKey,
  unit,
  saved,
  onSave,
  onDropped,
}: Options) {
  const { unsaved, saveTyped } = useScannerInputs();
  const serverNow = useServerNow();
  const [draft, setDraft] = useState(BLANK);
  const [problem, setProblem] = useState<string>();
  const typed = useRef(BLANK);

  const read = ({ quantity, tare }: Draft) =>
    readTypedCount(
      {
        quantity: quantity || String(saved.quantity ?? ''),
        tare: tare || String(saved.tare ?? ''),
      },
      unit,
    );

  function update(next: Draft) {
    typed.current = next;
    setDraft(next);
    setProblem(undefined);
    // These callbacks keep the item that the keys were typed for.
    unsaved.current =
      next.quantity || next.tare ? leaving => commit(next, leaving) : undefined;
  }

  async function commit(next: Draft, leaving: boolean) {
    update(BLANK);
    try {
      const count = read(next);
      if ('problem' in count) throw new Error(count.problem);
      await onSave(count, next.keyTimes.at(-1));
      return true;
    } catch (error) {
      const { message } = error as Error;
      if (leaving) {
        toast(`Not saved. ${message}`, { tone: 'danger' });
        onDropped?.();
      } else {
        update(next);
        setProblem(message);
      }
      return false;
    }
  }

  function edit(field: DraftField, change: (text: string) => string) {
    const before = typed.current;
    const next = { ...before, [field]: change(before[field]) };
    next.keyTimes = [...next.quantity].map((_key, index) =>
      before.quantity.startsWith(next.quantity.slice(0, index + 1))
        ? before.keyTimes[index]!
        : serverNow(),
    );
    update(next);
  }

  const isFocused = useFocused();
  useEffect(
    () => () => void saveTyped({ leaving: true }),
    [itemKey, isFocused, saveTyped],
  );

  return {
    draft,
    isDirty: draft.quantity !== '' || draft.tare !== '',
    reading: read(draft),
    problem,
    edit,
    discard: () => update(BLANK),
    save: () => saveTyped({ leaving: false }),
  };
}
