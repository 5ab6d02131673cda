/** Holds everything downloaded from the API. It is deleted on sign-out. */
export const DOWNLOAD_DIRECTORY = 'downloads';

/**
 * A `path` is relative to the app's document directory. Persist paths, never URIs: iOS moves that
 * directory when the app is updated.
 */
export interface FileService {
  /** Creates or replaces a file, and resolves to its URI. A failure leaves no partial file. */
  saveFile: (path: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string) => Promise<string>;
  /** Copies a file from elsewhere on the device, and resolves to the URI of the copy. */
  copyFile: (sourceUri: string, path: string) => Promise<string>;
  /** Resolves to null if the file does not exist. */
  getFileUri: (path: string) => Promise<string | null>;
  /** Resolves to the names of the files directly in a directory, or to none if it is missing. */
  listFiles: (directoryPath: string) => Promise<string[]>;
  /** Deletes a file, if it exists. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes the file at `uri` if it is in the app's cache directory. */
  deleteCachedFile: (uri: string) => Promise<void>;
  /** Deletes a directory with its contents, if it exists. */
  deleteDirectory: (path: string) => Promise<void>;
  shareFile: (path: string, mimeType: string) => Promise<void>;
  /** Resolves to a value that FormData uploads as the file at `uri`. */
  createUploadPart: (uri: string, metadata: { name: string; type: string }) => Promise<Blob>;
}
