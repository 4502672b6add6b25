export * from './cameraGate';
export * from './keystrokes';
export * from './lineInHand';
export * from './sameUnit';
export * from './search';
export * from './typedCount';
