export interface IncomingFile {
  name: string;
  /** Known before reading, so that a huge file is refused without loading it. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Set when the file is a temporary copy, which should go once it is read or refused. */
  release?(): Promise<void>;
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

export interface GpxFile {
  /** For a mail's subject. */
  title: string;
  /** Without the extension, and safe on every file system. */
  baseName: string;
  text: string;
}

/** Neither mail nor the share sheet tells reliably whether anything was sent. */
export interface FileOutbox {
  share(file: GpxFile): Promise<void>;
  /** Opens the share sheet when there is no mail account. */
  mail(file: GpxFile): Promise<void>;
  /** Gives the name that it used, or null when the user closes the folder picker. */
  saveToFolder(file: GpxFile): Promise<string | null>;
  /** Null on a system where a computer sees the picked folders anyway. */
  saveForComputer: ((file: GpxFile) => Promise<string>) | null;
}
