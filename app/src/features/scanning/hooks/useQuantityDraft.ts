import { useEffect, useRef, useState } from 'react';

import {
  readTypedCount,
  type TypedCount,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { toast } from '@/components';

import { useScannerInputs } from '../components/ScannerContext';

export type DraftField = 'quantity' | 'tare';
type Draft = Record<DraftField, string>;
const BLANK: Draft = { quantity: '', tare: '' };

interface Options {
  itemKey: string;
  unit: UnitOfMeasure;
  saved: Record<DraftField, number | null>;
  onSave: (count: TypedCount) => unknown;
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
      await onSave(count);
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

  useEffect(
    () => () => void saveTyped({ leaving: true }),
    [itemKey, saveTyped],
  );

  return {
    draft,
    isDirty: draft.quantity !== '' || draft.tare !== '',
    reading: read(draft),
    problem,
    edit: (field: DraftField, change: (text: string) => string) =>
      update({ ...typed.current, [field]: change(typed.current[field]) }),
    discard: () => update(BLANK),
    save: () => saveTyped({ leaving: false }),
  };
}
