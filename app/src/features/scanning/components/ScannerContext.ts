import { createContext, useContext } from 'react';

import type { Scanner } from '../hooks/useScanner';

export const ScannerContext = createContext<Scanner['inputs'] | undefined>(
  undefined,
);

/** How a field inside a ScanPanel stays in step with the scans. */
export function useScannerInputs() {
  const inputs = useContext(ScannerContext);
  if (!inputs) throw new Error('This field must be inside a ScanPanel');
  return inputs;
}
