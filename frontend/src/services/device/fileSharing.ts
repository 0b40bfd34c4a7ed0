export interface TextFile {
  /** Used as it is: at most 255 bytes, with no character that is reserved in a path or URL. */
  name: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Opens the share sheet. Dismissing it does not reject. */
  shareFile(file: TextFile): Promise<void>;
  /** Opens the document picker. Resolves with null when the user cancels it. */
  pickFile(): Promise<PickedFile | null>;
}
