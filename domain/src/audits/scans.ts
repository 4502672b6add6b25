import type { Package } from '../catalog/records';
import { looksLikeTag } from '../codes/clean';
import { type CodeMatch, matchCode, preferActive } from '../codes/match';
import { type EntryDraft, isCount, lineIdOf } from './entries';
import type { Tally } from './tally';

/** C4: the packages that a code may mean in this audit, and whether they share a product line. */
function narrow(match: CodeMatch, covers: (pkg: Package) => boolean) {
  if (match.kind !== 'product') return { packages: match.packages };
  const inScope = match.packages.filter(
    pkg => pkg.status === 'active' && covers(pkg),
  );
  const [first, second] = inScope;
  if (!first) return { packages: preferActive(match.packages) };
  const isOneProduct =
    second && inScope.every(pkg => pkg.productId === first.productId);
  return {
    packages: inScope,
    productId: isOneProduct ? first.productId : undefined,
  };
}

/** The entry for one scan. A code that could mean several packages is left unmatched. */
export function draftOfScan(
  match: CodeMatch,
  covers: (pkg: Package) => boolean,
): EntryDraft {
  const { packages, productId } = narrow(match, covers);
  const namesNoUnit =
    match.kind === 'tag' ||
    packages[0]?.unitOfMeasure === 'gram' ||
    (match.kind === 'unknown' && !match.unitId && looksLikeTag(match.code));
  return {
    kind: namesNoUnit ? 'seen' : 'unit',
    code: match.code,
    packageId: packages.length === 1 ? packages[0]?.id : undefined,
    productId,
    unitId: namesNoUnit ? undefined : (match.unitId ?? undefined),
  };
}

export type ScanPlan =
  /** Ask which one, then plan again with the answer. */
  | { outcome: 'choose'; packages: Package[] }
  /** Show the line and ask for its quantity or weight. No draft: it was scanned before. */
  | { outcome: 'enterQuantity'; lineId: string; draft?: EntryDraft }
  | { outcome: 'addUnit'; lineId: string; draft: EntryDraft }
  /** The unit may be in the line's count already: record the draft only if the user agrees. */
  | { outcome: 'askToAdd'; lineId: string; draft: EntryDraft }
  /** A Retail ID that this audit has counted. */
  | { outcome: 'repeat'; lineId: string; draft?: undefined }
  | { outcome: 'unknown'; lineId: string; draft?: EntryDraft };

/** Scans that began on a product line stay there, though all but one package sell out. */
function onOpenProductLine(draft: EntryDraft, tally: Tally): EntryDraft {
  const productId =
    draft.packageId && tally.stock.get(draft.packageId)?.productId;
  return productId && tally.line(productId)
    ? { ...draft, packageId: undefined, productId }
    : draft;
}

function planUnit(draft: EntryDraft, tally: Tally): ScanPlan {
  const lineId = lineIdOf(draft);
  const counts = tally.entriesOf(lineId).filter(isCount);
  const typed = counts.findLast(({ kind }) => kind !== 'unit');
  if (typed) {
    const outcome = typed.kind === 'extra' ? 'addUnit' : 'askToAdd';
    return { outcome, lineId, draft: { ...draft, kind: 'extra' } };
  }
  // A box often bears both a barcode and a Retail ID.
  const mayBeSameUnit = !draft.unitId && counts.at(-1)?.unitId;
  return { outcome: mayBeSameUnit ? 'askToAdd' : 'addUnit', lineId, draft };
}

/** C4 to C6: what a scanned or typed code should do to an audit. */
export function planScan(
  code: string,
  tally: Tally,
  chosen?: Package,
): ScanPlan {
  const found = matchCode(code, tally.stock);
  const meant = chosen ?? tally.linkedPackage(found.code);
  const match = meant ? { ...found, packages: [meant] } : found;
  const draft = draftOfScan(match, tally.covers);
  const lineId = lineIdOf(draft);
  const countedOn = draft.unitId ? tally.lineIdOfUnit(draft.unitId) : undefined;
  const isNews =
    draft.kind === 'seen'
      ? !tally
          .entriesOf(lineId)
          .some(entry => isCount(entry) || entry.kind === 'seen') ||
        tally.line(lineId)?.missing
      : !countedOn;

  if (countedOn && tally.line(countedOn)?.packageId)
    return { outcome: 'repeat', lineId: countedOn };
  if (match.packages.length === 0)
    return { outcome: 'unknown', lineId, draft: isNews ? draft : undefined };
  if (!draft.packageId && (!draft.productId || draft.kind === 'seen')) {
    return {
      outcome: 'choose',
      packages: narrow(match, tally.covers).packages,
    };
  }
  if (draft.kind === 'seen')
    return {
      outcome: 'enterQuantity',
      lineId,
      draft: isNews ? draft : undefined,
    };
  return planUnit(
    match.kind === 'product' ? onOpenProductLine(draft, tally) : draft,
    tally,
  );
}
