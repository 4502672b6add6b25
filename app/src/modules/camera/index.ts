export { BarcodeCamera, cameraPermissionHelp } from './BarcodeCamera';
export type { CameraState, CameraStatus } from './types';
