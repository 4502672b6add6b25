import { readBand } from '../readBand';

export type DecoderReply = { codes: string[] } | { error: string };

let worker: Worker | undefined;

/** Reads every code in the video's current frame, on a thread of its own. */
export async function decodeFrame(video: HTMLVideoElement) {
  const { top, height } = readBand(video.videoWidth, video.videoHeight);
  const frame = await createImageBitmap(
    video,
    0,
    top,
    video.videoWidth,
    height,
  );
  const decoder = (worker ??= new Worker(
    new URL('./decoder.worker.ts', import.meta.url),
    { type: 'module' },
  ));
  const { port1: replies, port2: replyTo } = new MessageChannel();
  const reply = await new Promise<DecoderReply>(resolve => {
    replies.onmessage = event => resolve(event.data);
    decoder.onerror = () => resolve({ error: 'The decoder did not load' });
    decoder.postMessage(frame, [frame, replyTo]);
  });
  replies.close();
  if ('codes' in reply) return reply.codes;

  // A worker that failed to load its decoder never recovers.
  decoder.terminate();
  worker = undefined;
  throw new Error(reply.error);
}
