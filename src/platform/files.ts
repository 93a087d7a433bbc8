export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Shows the system document picker. Returns null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Writes `file` as UTF-8 to a temporary directory and shows the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /**
   * Deletes every temporary copy that `pickFile` and `shareFile` made. Call at launch and sign-out,
   * not directly after `shareFile`: on Android the receiving app may not have read the file yet.
   */
  deleteTemporaryFiles(): Promise<void>;
}
