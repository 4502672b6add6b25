export type ScanOutcome = 'match' | 'repeat' | 'unknown';

/** "picked" is a suggestion chosen for a damaged label. */
export type ScanSource = 'camera' | 'scanner' | 'typed' | 'picked';

export interface ScanResult {
  outcome: ScanOutcome;
  /** Shown on the viewfinder or, for an unknown code, as a toast. */
  message: string;
}

export interface ScanHandler {
  /** Feedback waits for the result, so save before returning. */
  onScan: (
    code: string,
    source: ScanSource,
  ) => ScanResult | Promise<ScanResult>;
  /** The camera trusts a known code at once, and others on a second frame. */
  isKnown: (code: string) => boolean;
  /** Whether another code in the same camera frame already stands for this one. */
  isRedundant?: (code: string, frame: string[]) => boolean;
}

export const NOT_FOUND: ScanResult = {
  outcome: 'unknown',
  message: 'Not found at this location',
};
