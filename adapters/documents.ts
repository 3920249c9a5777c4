export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Copies the document to a `FileAdapter` path, so that its size can be checked first. Call it once: iOS moves the picked copy. */
  copyTo(path: string): Promise<void>;
}

/** The system file picker, share sheet and save dialog. */
export interface DocumentAdapter {
  /** Null when the user cancels. */
  pick(): Promise<PickedDocument | null>;
  /** Empty when the user cancels. */
  pickMany(): Promise<PickedDocument[]>;
  /** Reports each file that another app opens with this one, once; also the one that launched it. Returns the unsubscribe function. */
  onOpen(listener: (url: string) => void): () => void;
  /** `url` is from `onOpen`, and can stand for several files that were shared together. */
  getOpenedDocuments(url: string): PickedDocument[];
  /** Removes the system's copies that a kill or a refusal left behind. No `copyTo` may be in progress. */
  removeAbandonedCopies(): Promise<void>;
  /** Offers the file at a `FileAdapter` path under `exports/`; false when the user cancels. */
  share(path: string, mimeType: string): Promise<boolean>;
  /** Copies the file at a `FileAdapter` path to where the user chooses; false when the user cancels. */
  save(path: string, mimeType: string): Promise<boolean>;
}
