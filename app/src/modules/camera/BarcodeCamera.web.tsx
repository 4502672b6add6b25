import {
  type CSSProperties,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type { BarcodeCameraProps, CameraPermissionHelp } from './types';
import { decodeFrame } from './web/decoder';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: ConstrainBoolean;
  }
}

const REST_BETWEEN_FRAMES_MS = 40;
const BACK_CAMERA = {
  facingMode: 'environment',
  width: { ideal: 1280 },
  height: { ideal: 720 },
};
const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export const cameraPermissionHelp: CameraPermissionHelp = {
  instructions:
    'Allow it in the site settings beside the address bar, or type codes below.',
};

export function BarcodeCamera({
  active,
  torch,
  onFrame,
  onStateChange,
}: BarcodeCameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const reportFrame = useEffectEvent(onFrame);
  const reportState = useEffectEvent(onStateChange);

  useEffect(() => {
    if (!active || !videoRef.current) return;
    let stopped = false;
    let track: MediaStreamTrack | undefined;

    async function watch(video: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: BACK_CAMERA,
      });
      [track] = stream.getVideoTracks();
      if (stopped) return track?.stop();
      video.srcObject = stream;
      await video.play();
      const hasTorch = Boolean(track?.getCapabilities().torch);
      setTorchTrack(hasTorch ? track : undefined);
      reportState({ status: 'ready', hasTorch });

      while (track?.readyState === 'live') {
        const codes = await decodeFrame(video);
        if (!stopped) reportFrame(codes);
        await new Promise(resolve =>
          window.setTimeout(resolve, REST_BETWEEN_FRAMES_MS),
        );
      }
      throw new Error('The camera stopped');
    }

    watch(videoRef.current).catch((error: Error) => {
      track?.stop();
      if (stopped) return;
      reportState({
        status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
        hasTorch: false,
      });
    });
    return () => {
      stopped = true;
      track?.stop();
      setTorchTrack(undefined);
    };
  }, [active]);

  useEffect(() => {
    torchTrack
      ?.applyConstraints({ advanced: [{ torch }] })
      .catch(() => reportState({ status: 'ready', hasTorch: false }));
  }, [torch, torchTrack]);

  return <video ref={videoRef} style={FILL} muted playsInline aria-hidden />;
}
