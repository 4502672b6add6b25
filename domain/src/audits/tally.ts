import type { Package } from '../catalog/records';
import type { StockIndex } from '../codes/stockIndex';
import { groupBy, unique } from '../collections';
import { type Counter, countersOf, linesEditedAfterFinish } from './counters';
import {
  extendStanding,
  isCount,
  type StandingEntries,
  standingEntries,
  unmatchedLineId,
} from './entries';
import {
  isCounted,
  isOutstanding,
  packageLine,
  productLine,
  unmatchedLine,
  verifiedBySku,
} from './lines';
import type { Audit, AuditLine, CountEntry, StockChange } from './records';
import { scopeFilter } from './scope';

export interface TallyInputs {
  audit: Audit;
  stock: StockIndex;
  /** This audit's entries, in any order. */
  entries: readonly CountEntry[];
  /** What happened to the stock during the audit, oldest first. */
  changes: readonly StockChange[];
}

interface Derivation {
  pkg: Package;
  entries: readonly CountEntry[];
  changes: readonly StockChange[];
  line: AuditLine;
}

const NONE: readonly never[] = [];

const startsWith = <T>(items: readonly T[], start: readonly T[]) =>
  items === start || start.every((item, index) => item === items[index]);

const sameItems = <T>(a: readonly T[], b: readonly T[]) =>
  a.length === b.length && startsWith(a, b);

/** C1: an audit's lines at one moment, derived from its entries. */
export class Tally {
  readonly audit: Audit;
  readonly stock: StockIndex;
  readonly entries: readonly CountEntry[];
  readonly changes: readonly StockChange[];
  readonly counters: Counter[];
  /** One for each package in scope, counted or not, and for everything else scanned. */
  readonly lines: AuditLine[];
  /** Packages with a usable count, out of those that the audit accounts for. */
  readonly progress = { counted: 0, total: 0 };
  /** Whether a package is where this audit looks. */
  readonly covers: (pkg: Package) => boolean;

  private readonly standing: StandingEntries;
  private readonly changesByPackage: Map<string, StockChange[]>;
  private readonly edited: Set<string>;
  /** By the package's position in the stock, since a scan has no time to fill a map. */
  private readonly derivations: (Derivation | undefined)[];
  /** The lines with entries that are not of a package in the stock. */
  private readonly otherIds: string[];
  /** Product lines, the lines that they verify, unmatched lines and those of departed packages. */
  private readonly otherLines = new Map<string, AuditLine>();

  /** Given the previous tally, a package's line is derived again only if its inputs changed. */
  constructor(
    { audit, stock, entries, changes }: TallyInputs,
    previous?: Tally,
  ) {
    this.audit = audit;
    this.stock = stock;
    this.entries = entries;
    this.changes = changes;
    this.covers = scopeFilter(audit);
    this.counters = countersOf(entries);
    this.changesByPackage =
      previous?.changes === changes
        ? previous.changesByPackage
        : groupBy(changes, change => change.packageId);
    this.edited = linesEditedAfterFinish(
      audit.blind ? entries : NONE,
      this.counters,
    );

    const reusable = previous?.audit.id === audit.id ? previous : undefined;
    const extended =
      reusable && startsWith(entries, reusable.entries)
        ? extendStanding(
            reusable.standing,
            entries.slice(reusable.entries.length),
          )
        : undefined;
    this.standing = extended?.standing ?? standingEntries(entries);

    const isOther = (id: string) => !stock.get(id);
    if (
      extended &&
      reusable?.audit === audit &&
      reusable.stock === stock &&
      reusable.changes === changes
    ) {
      this.derivations = this.deriveOnly(
        [...extended.lineIds, ...this.edited],
        reusable,
      );
      this.otherIds = unique([
        ...reusable.otherIds,
        ...extended.lineIds.filter(isOther),
      ]);
    } else {
      this.derivations = stock.packages.map((pkg, position) =>
        this.derive(pkg, reusable?.derivations[position]),
      );
      this.otherIds = [...this.standing.byLine.keys()].filter(isOther);
    }

    for (const id of this.otherIds) this.deriveOther(id);

    this.lines = [];
    for (const derived of this.derivations) {
      if (!derived) continue;
      const line = this.otherLines.get(derived.line.id) ?? derived.line;
      this.lines.push(line);
      if (line.state !== 'away') this.progress.total += 1;
      if (isCounted(line)) this.progress.counted += 1;
    }
    for (const line of this.otherLines.values())
      if (!line.bySku) this.lines.push(line);
  }

  line(id: string) {
    return (
      this.otherLines.get(id) ??
      this.derivations[this.stock.positionOf(id) ?? -1]?.line
    );
  }

  /** The line's package; for a product line, one that can lend its name and unit. */
  packageOf({ packageId, productId }: AuditLine) {
    if (packageId) return this.stock.get(packageId);
    return productId ? this.stock.ofProduct(productId)[0] : undefined;
  }

  /** The entries that stand on a line, oldest first. */
  entriesOf(lineId: string): readonly CountEntry[] {
    return this.standing.byLine.get(lineId) ?? NONE;
  }

  changesOf(packageId: string): readonly StockChange[] {
    return this.changesByPackage.get(packageId) ?? NONE;
  }

  /** C5: the line that has already counted this unit. */
  lineIdOfUnit(unitId: string) {
    return this.standing.lineIdByUnit.get(unitId);
  }

  /** C8: the package that someone has said an unknown code belongs to. */
  linkedPackage(code: string) {
    return this.stock.get(this.standing.links.get(unmatchedLineId(code)) ?? '');
  }

  /** C4: the packages behind a product line, with any that sold out during the audit. */
  packagesOfProduct(productId: string) {
    return this.stock
      .ofProduct(productId)
      .filter(
        pkg =>
          this.covers(pkg) &&
          (pkg.status === 'active' ||
            (pkg.status === 'depleted' && this.changesOf(pkg.id).length > 0)),
      );
  }

  /** After a scan, only its own line needs looking at. */
  private deriveOnly(lineIds: string[], previous: Tally) {
    const derivations = previous.derivations.slice();
    for (const id of lineIds) {
      const position = this.stock.positionOf(id) ?? -1;
      const pkg = this.stock.packages[position];
      if (pkg) derivations[position] = this.derive(pkg, derivations[position]);
    }
    return derivations;
  }

  private derive(pkg: Package, previous: Derivation | undefined) {
    const entries = this.entriesOf(pkg.id);
    // A recount may be of a package that the first count found empty.
    const isExpected =
      pkg.status === 'active' ||
      (pkg.status === 'depleted' && this.audit.kind === 'recount');
    if (entries.length === 0 && !(isExpected && this.covers(pkg)))
      return undefined;

    const changes = this.changesOf(pkg.id);
    const isEdited = this.edited.has(pkg.id);
    if (
      previous?.pkg === pkg &&
      previous.line.editedAfterFinish === isEdited &&
      sameItems(previous.entries, entries) &&
      sameItems(previous.changes, changes)
    )
      return previous;
    return this.deriveAfresh(pkg);
  }

  private deriveAfresh(pkg: Package): Derivation {
    const entries = this.entriesOf(pkg.id);
    const changes = this.changesOf(pkg.id);
    const line = packageLine(this.audit.id, pkg.id, pkg, entries, changes);
    line.editedAfterFinish = this.edited.has(pkg.id);
    return { pkg, entries, changes, line };
  }

  private deriveOther(id: string) {
    const { audit, otherLines } = this;
    const own = this.entriesOf(id);
    if (own.some(entry => entry.packageId))
      otherLines.set(
        id,
        packageLine(audit.id, id, undefined, own, this.changesOf(id)),
      );
    else if (!own[0]?.productId)
      otherLines.set(id, unmatchedLine(audit.id, id, own));
    else if (own.some(isCount)) this.deriveProduct(id);
  }

  private deriveProduct(id: string) {
    const packages = this.packagesOfProduct(id);
    // A package that sold out during the audit has no line yet.
    const tagLines = packages.map(
      pkg =>
        (this.derivations[this.stock.positionOf(pkg.id)!] ??=
          this.deriveAfresh(pkg)).line,
    );
    const changes = packages.flatMap(pkg => this.changesOf(pkg.id));
    const line = productLine(
      this.audit.id,
      id,
      tagLines,
      this.entriesOf(id),
      changes,
    );
    line.editedAfterFinish = this.edited.has(id);
    this.otherLines.set(id, line);
    if (line.state !== 'matches') return;
    for (const tagLine of tagLines.filter(isOutstanding)) {
      this.otherLines.set(
        tagLine.id,
        verifiedBySku(tagLine, this.packageOf(tagLine), line),
      );
    }
  }
}
