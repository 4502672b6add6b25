import { useCallback, useRef, useState } from 'react';

import {
  type CountEntry,
  type EntryDraft,
  entryDrafts,
  formatQuantity,
  lineIdOf,
  type Package,
  planScan,
  type ScanPlan,
} from '@dispensary/domain';

import { toast } from '@/components';
import type { AuditCount } from '@/features/audits/hooks';

import { NOT_FOUND, type ScanResult, type ScanSource } from '../types';

export interface Selection {
  lineId: string;
  prompt?: 'focus' | 'keypad';
}

/** Scans that wait for an answer. Scanning goes on meanwhile. */
export interface ScanQuestion {
  key: string;
  plan: Extract<ScanPlan, { outcome: 'choose' | 'askToAdd' }>;
  codes: string[];
  chosen?: Package;
}

export type ScanAnswer = { chosen?: Package; agreed?: boolean };

/** Carries out what each scan should do to an audit, and keeps the line in hand. */
export function useAuditScanning(count: AuditCount, blind: boolean) {
  const [selection, setSelection] = useState<Selection>();
  const [questions, setQuestions] = useState<ScanQuestion[]>([]);
  const [lastEntryId, setLastEntryId] = useState<string>();
  const history = useRef<CountEntry[]>([]);

  async function record(draft: EntryDraft) {
    history.current.push(
      ...(await count.record(draft)).filter(entry => entry.kind !== 'undo'),
    );
    if (draft.kind === 'undo') {
      history.current = history.current.filter(
        ({ id }) => !draft.targetIds?.includes(id),
      );
    }
    setLastEntryId(history.current.at(-1)?.id);
  }

  function nameOf(lineId: string) {
    const tally = count.current();
    const line = tally.line(lineId);
    return line && (tally.packageOf(line)?.productName ?? line.scannedCode);
  }

  function ask(
    plan: ScanQuestion['plan'],
    code: string,
    chosen?: Package,
  ): ScanResult {
    const key =
      plan.outcome === 'choose'
        ? plan.packages.map(({ id }) => id).join()
        : plan.lineId;
    setQuestions(asked =>
      asked.some(question => question.key === key)
        ? asked.map(question =>
            question.key === key
              ? { ...question, codes: [...question.codes, code] }
              : question,
          )
        : [...asked, { key, plan, codes: [code], chosen }],
    );
    return { outcome: 'repeat', message: 'Not counted yet: answer below' };
  }

  async function scan(
    code: string,
    source: ScanSource,
    { chosen, agreed }: ScanAnswer = {},
  ): Promise<ScanResult> {
    const plan = planScan(code, count.current(), chosen);
    if (plan.outcome === 'choose' || (plan.outcome === 'askToAdd' && !agreed))
      return ask(plan, code, chosen);

    const { lineId, draft } = plan;
    if (draft) await record(draft);
    const tally = count.current();
    const mustType = blind || tally.stock.get(lineId)?.unitOfMeasure === 'gram';
    // Someone typing codes keeps the code field.
    const prompts = plan.outcome === 'enterQuantity' && source !== 'typed';
    setSelection({
      lineId,
      prompt: prompts ? (mustType ? 'keypad' : 'focus') : undefined,
    });

    if (plan.outcome === 'unknown') return NOT_FOUND;
    if (!draft) return { outcome: 'repeat', message: 'Already scanned' };
    if (plan.outcome === 'enterQuantity')
      return {
        outcome: 'match',
        message: prompts ? 'Found. Enter its count' : 'Found. Not counted yet',
      };
    return {
      outcome: 'match',
      message: `+1, now ${formatQuantity(tally.line(lineId)?.countedQty ?? 1, 'each')}`,
    };
  }

  /** With no answer, the waiting scans are dropped. */
  async function settle(question: ScanQuestion, answer?: ScanAnswer) {
    setQuestions(asked => asked.filter(({ key }) => key !== question.key));
    if (!answer) return;
    for (const code of question.codes)
      await scan(code, 'picked', { chosen: question.chosen, ...answer });
  }

  async function undo() {
    const entry = history.current.at(-1);
    if (!entry) return;
    const lineId = lineIdOf(entry);
    const name = nameOf(lineId) ?? entry.code;
    await record(entryDrafts.undo(entry));
    setSelection(entry.kind === 'seen' ? undefined : { lineId });
    toast(`Undid the ${entry.kind === 'total' ? 'count' : 'scan'} of ${name}`);
  }

  const select = useCallback(
    (lineId: string) => setSelection({ lineId, prompt: 'focus' }),
    [],
  );
  return {
    selection,
    select,
    questions,
    settle,
    scan,
    record,
    lastEntryId,
    undo,
  };
}
