export * from './cameraGate';
export * from './keystrokes';
