export interface PickedFile {
  filename: string;
  /** In bytes; null when the file's provider does not say. */
  size: number | null;
  /** When the file was last saved. Only browsers say. */
  savedAt?: string;
  /** Separate from picking, so that a file too large is refused unread. */
  read: () => Promise<Uint8Array>;
}

export interface FileToSave {
  filename: string;
  mimeType: string;
  bytes: Uint8Array;
}
