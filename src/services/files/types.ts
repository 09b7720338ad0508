/** A file of 20 MB needs more than the usual request timeout on a clubhouse connection. */
export const UPLOAD_TIMEOUT_MS = 120_000;

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Spread into the options of an upload operation. */
  requestOptions: { body: { file: Blob }; timeout: number; bodySerializer?: () => FormData };
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  /** Request it with `responseType: 'arraybuffer'`: decoding as text drops a byte order mark. */
  content: ArrayBuffer;
}

export interface FileService {
  /** `types` are MIME types; a browser also takes extensions. Resolves to null when cancelled. */
  pickFile: (types: string[]) => Promise<PickedFile | null>;
  saveFile: (file: ExportedFile) => Promise<void>;
}
