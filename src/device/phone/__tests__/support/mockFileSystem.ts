import { findNativeAsset, listFileUris, nativeState } from './nativeState';

type UriPart = string | { uri: string };

function joinUri(parts: UriPart[]) {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

export class Directory {
  uri: string;
  constructor(...parts: UriPart[]) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return nativeState.directories.has(this.uri) || this.list().length > 0;
  }
  create() {
    nativeState.directories.add(this.uri);
  }
  list() {
    const uris = listFileUris().filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
  delete() {
    if (!this.exists) throw new Error(`Cannot delete ${this.uri}`);
    this.list().forEach((file) => file.delete());
    nativeState.directories.delete(this.uri);
  }
}

/** Receives the file's URI, the URL and the options of each upload task. */
export const runUpload = jest.fn();

export class File {
  static downloadFileAsync = jest.fn();
  uri: string;
  constructor(...parts: UriPart[]) {
    this.uri = joinUri(parts);
  }
  /** Android reads `content://` URIs; iOS cannot read `ph://` URIs. */
  get size() {
    if (this.uri.startsWith('content://')) return findNativeAsset(this.uri)?.size ?? null;
    return nativeState.files.get(this.uri)?.length ?? null;
  }
  get exists() {
    return this.size !== null;
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  write(bytes: Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error(`No directory for ${this.uri}`);
    nativeState.files.set(this.uri, bytes);
  }
  create() {
    if (this.exists) throw new Error(`${this.uri} exists`);
    this.write(new Uint8Array());
  }
  delete() {
    if (!nativeState.files.delete(this.uri)) throw new Error(`Cannot delete ${this.uri}`);
  }
  async move(destination: File, { overwrite = false } = {}) {
    await Promise.resolve();
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} exists`);
    destination.write(nativeState.files.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }
  open() {
    const bytes = nativeState.files.get(this.uri)!;
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close: jest.fn(),
    };
  }
  createUploadTask(url: string, options: object) {
    return { uploadAsync: () => runUpload(this.uri, url, options) };
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  get availableDiskSpace() {
    return nativeState.availableDiskSpace;
  },
};

/** From `expo-file-system/legacy`. A failed copy leaves a partial file. */
export async function copyAsync({ from, to }: { from: string; to: string }) {
  const asset = findNativeAsset(from)!;
  new File(to).create();
  if (asset.isUnreadable || asset.size > nativeState.availableDiskSpace) {
    throw new Error(`Failed to copy ${from}`);
  }
  new File(to).write(new Uint8Array(asset.size));
}
