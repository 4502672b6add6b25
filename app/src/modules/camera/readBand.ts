/**
 * An upright phone films far more shelf than the viewfinder shows. Only a
 * 4:3 band across the middle is read, so that unseen stock is not counted.
 */
export function readBand(frameWidth: number, frameHeight: number) {
  const height = Math.min(frameHeight, Math.round((frameWidth * 3) / 4));
  return { top: Math.round((frameHeight - height) / 2), height };
}
