export { hasRegulator } from './connection';
export { readRegulatorQuantities } from './quantities';
export { cancelUnsentPushes, queuePushes } from './queue';
