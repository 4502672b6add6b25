export { playHaptic } from './playHaptic';
export type { Haptic } from './types';
