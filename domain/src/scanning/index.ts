export * from './cameraGate';
export * from './keystrokes';
export * from './search';
