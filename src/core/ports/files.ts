export interface IncomingFile {
  name: string;
  /** Known before reading, so that a huge file is refused without loading it. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Set when the file is a temporary copy, which should go once it is read or refused. */
  release?(): void;
}

export interface FileInbox {
  /** Null when the user closes the picker. */
  pick(): Promise<IncomingFile | null>;
  /** The link that the app was started with, if any. */
  launchLink(): string | null;
  /** The file behind a link that another app handed over. */
  open(link: string): Promise<IncomingFile>;
  /** Files that were copied to the app from a computer. */
  listTransferred(): Promise<IncomingFile[]>;
}
