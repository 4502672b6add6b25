import type { Client } from '@/data/Client';

/** What differs between an installed app and a browser tab. */
export interface Host {
  /** The server that the app was loaded from, if any. */
  origin?: string;
  showTitle?(title: string): void;
  /** Returns the function that detaches the client again. */
  attach?(client: Client): () => void;
}
