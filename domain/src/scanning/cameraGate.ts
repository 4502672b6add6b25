// Glare or a shaking hand hides a code for a few frames. Both limits must pass,
// so that neither a slow decoder nor a paused camera looks like leaving.
const LEFT_VIEW_MS = 700;
const LEFT_VIEW_FRAMES = 3;
const FRAMES_TO_TRUST_UNKNOWN = 2;

interface Sighting {
  seenFrames: number;
  missedFrames: number;
  missedSince: number;
  counted: boolean;
}

export interface CameraFrame {
  codes: readonly string[];
  /** Milliseconds on any steady clock. */
  at: number;
  /** The user is busy: follow what is in view, and let new codes wait. */
  held?: boolean;
}

/**
 * Rule C6. Returns a function that takes every decoded frame, empty ones too,
 * and answers with the codes that count now.
 */
export function createCameraGate(isKnown: (code: string) => boolean) {
  const inView = new Map<string, Sighting>();

  return ({ codes, at, held = false }: CameraFrame) => {
    const seen = new Set(codes);
    for (const [code, sighting] of inView) {
      if (seen.has(code)) continue;
      if (sighting.missedFrames === 0) sighting.missedSince = at;
      sighting.missedFrames += 1;
      if (
        sighting.missedFrames >= LEFT_VIEW_FRAMES &&
        at - sighting.missedSince >= LEFT_VIEW_MS
      ) {
        inView.delete(code);
      }
    }

    const counted: string[] = [];
    for (const code of seen) {
      const sighting = inView.get(code) ?? {
        seenFrames: 0,
        missedFrames: 0,
        missedSince: at,
        counted: false,
      };
      inView.set(code, sighting);
      sighting.seenFrames += 1;
      sighting.missedFrames = 0;
      if (held || sighting.counted) continue;
      if (sighting.seenFrames >= FRAMES_TO_TRUST_UNKNOWN || isKnown(code)) {
        sighting.counted = true;
        counted.push(code);
      }
    }
    return counted;
  };
}
