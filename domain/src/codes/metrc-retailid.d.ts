// The package names a typings file that it does not ship.
declare module '@metrc/retailid' {
  export class ObjectId {
    constructor(hex: string);
    toHexString(): string;
  }
  export class RetailIdPair {
    constructor(url: string, strict?: boolean);
    batchId: ObjectId;
    index: number;
    encode(options?: { base64?: boolean }): string;
  }
  export function getShortUrl(batchId: ObjectId, index: number): string;
}
