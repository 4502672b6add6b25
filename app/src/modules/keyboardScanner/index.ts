export { KeyboardScanner } from './KeyboardScanner';
export type { ScanListener, ScanSafeField } from './types';
export { useScanSafeInput } from './useScanSafeInput';
