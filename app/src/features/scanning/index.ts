export { ItemInHand } from './components/ItemInHand';
export { QuantityEntry } from './components/QuantityEntry';
export { ScanInputs } from './components/ScanInputs';
export { ScanPanel } from './components/ScanPanel';
export { useScanner } from './hooks/useScanner';
export { NOT_FOUND, type ScanResult, type ScanSource } from './types';
