import { Duplex } from 'node:stream';

import type { EngineThread } from './thread';

/** Stands in for the TCP socket of node-postgres, so no port is opened. */
export class EngineSocket extends Duplex {
  private link?: Awaited<ReturnType<EngineThread['connect']>>;

  constructor(private readonly engine: EngineThread) {
    super();
  }

  setNoDelay() {}

  ref() {}

  connect() {
    const fail = (error: Error) => this.destroy(error);
    this.engine.connect(fail).then(link => {
      if (this.destroyed) return link.close();
      this.link = link;
      link.port.on('message', (chunks: Uint8Array[]) =>
        this.push(Buffer.concat(chunks)),
      );
      this.emit('connect');
    }, fail);
  }

  override _read() {}

  /** The driver writes whole messages, and corks those of one query. */
  override _writev(writes: { chunk: Buffer }[], done: () => void) {
    // A Buffer may be a slice of a shared pool, which cannot be transferred.
    const bytes = new Uint8Array(
      Buffer.concat(writes.map(write => write.chunk)),
    );
    this.link?.port.postMessage(bytes, [bytes.buffer]);
    done();
  }

  override _final(done: () => void) {
    done();
    this.destroy();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    this.link?.close();
    done(error);
  }
}
