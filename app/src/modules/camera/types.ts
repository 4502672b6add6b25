export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraState {
  status: CameraStatus;
  hasTorch: boolean;
}

export interface BarcodeCameraProps {
  /** False releases the camera. */
  active: boolean;
  torch: boolean;
  /** Called for every decoded frame, also when it holds no code. */
  onFrame: (codes: string[]) => void;
  onStateChange: (state: CameraState) => void;
}

export interface CameraPermissionHelp {
  instructions: string;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
}
