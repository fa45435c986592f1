import { splitExtension, uniqueNames } from "./fileNames";

export interface StoredFile {
  storageKey: string;
  /** Only feeds the download's progress bar. */
  bytes: number;
}

/** A file that is compressed already, by `pack`. */
export interface PackedFile {
  deflated: Buffer[];
  crc: number;
  bytes: number;
}

export type FileContent = StoredFile | PackedFile | Buffer;

export interface ZipEntry {
  path: string;
  content: FileContent;
}

/** A folder of the ZIP. It makes every name safe and unique, and appears once it holds a file. */
export class Folder {
  private readonly claim = uniqueNames();

  constructor(
    /** Every file of the whole ZIP, in the order added. */
    readonly entries: ZipEntry[] = [],
    private readonly prefix = "",
  ) {}

  /** Each call makes a new folder, also for a name that was used before. */
  addFolder(name: string): Folder {
    return new Folder(this.entries, `${this.prefix}${this.claim(name)}/`);
  }

  /** Returns the file's path in the ZIP, for a row to refer to. */
  addFile(name: string, content: FileContent): string {
    const path = this.prefix + this.claim(...splitExtension(name));
    this.entries.push({ path, content });
    return path;
  }
}
