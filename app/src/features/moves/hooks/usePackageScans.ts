import { matchCode, type Package } from '@dispensary/domain';

import { useStockIndex } from '@/features/audits/hooks';
import { NOT_FOUND, type ScanResult } from '@/features/scanning';

const refusal = (message: string): ScanResult => ({
  outcome: 'unknown',
  message,
});

/** Scan handlers for a screen that collects whole packages, and never guesses between two. */
export function usePackageScans(
  problemWith: (item: Package) => string | undefined,
  take: (item: Package) => 'match' | 'repeat',
) {
  const stock = useStockIndex();

  function onScan(code: string): ScanResult {
    const { packages } = matchCode(code, stock);
    const usable = packages.filter(item => !problemWith(item));
    const item = usable[0] ?? packages[0];
    if (!item) return NOT_FOUND;
    if (usable.length > 1)
      return refusal(`${usable.length} packages share that code. Scan the tag`);
    const problem = problemWith(item);
    return problem
      ? refusal(problem)
      : { outcome: take(item), message: item.productName };
  }

  return {
    onScan,
    isKnown: (code: string) => matchCode(code, stock).kind !== 'unknown',
  };
}
