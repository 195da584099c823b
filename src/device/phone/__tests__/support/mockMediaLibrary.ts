import { Platform } from 'react-native';

import { addNativeAsset, findNativeAsset, type NativeAsset, nativeState } from './nativeState';

type NumericField = 'creationTime' | 'duration';

export const AssetField = {
  CREATION_TIME: 'creationTime',
  DURATION: 'duration',
  MEDIA_TYPE: 'mediaType',
};
export const MediaType = { VIDEO: 'video' };

async function readPermission(_writeOnly: boolean, mediaTypes = ['photo', 'video', 'audio']) {
  if (Platform.OS === 'android' && mediaTypes.some((type) => type !== 'video')) {
    throw new Error('A requested permission is not declared in the manifest');
  }
  return nativeState.permission;
}

export const getPermissionsAsync = jest.fn(readPermission);
export const requestPermissionsAsync = jest.fn(readPermission);
export const presentPermissionsPicker = jest.fn();
export const addListener = jest.fn((_listener: () => void) => ({ remove: jest.fn() }));

/** From `expo-media-library/legacy`. */
export async function getAssetContentUriAsync(rawId: string) {
  const asset = nativeState.assets.find((candidate) => candidate.rawId === rawId);
  if (!asset || !nativeState.permission.granted) throw new Error('Asset not found');
  return asset.id;
}

/** Has no `getInfo` or `getUri`, which download from iCloud. */
export class Asset {
  id: string;
  constructor(id: string) {
    this.id = id;
  }
  static async create(uri: string) {
    return new Asset(addNativeAsset({ size: nativeState.files.get(uri)!.length }).id);
  }
  async readRow() {
    const asset = findNativeAsset(this.id);
    if (!asset) throw new Error('Asset not found');
    return asset;
  }
  async getFilename() {
    return (await this.readRow()).filename;
  }
  async getCreationTime() {
    if (Platform.OS === 'android') return findNativeAsset(this.id)?.creationTime ?? null;
    return (await this.readRow()).creationTime;
  }
  async getModificationTime() {
    return (await this.readRow()).modificationTime;
  }
  async getDuration() {
    return (await this.readRow()).duration;
  }
  async getShape() {
    const { width, height } = await this.readRow();
    return { width, height };
  }
}

export class Query {
  rows = [...nativeState.assets];
  replaceRows(rows: NativeAsset[]) {
    this.rows = rows;
    return this;
  }
  compare(field: NumericField, bound: number, sign: number) {
    if (!Number.isInteger(bound)) throw new Error(`Cannot convert ${bound} to an integer`);
    const divisor = field === 'duration' && Platform.OS === 'ios' ? 1000 : 1;
    return this.replaceRows(
      this.rows.filter((row) => row[field] !== null && sign * (row[field] / divisor - bound) >= 0),
    );
  }
  eq() {
    return this;
  }
  gte(field: NumericField, bound: number) {
    return this.compare(field, bound, 1);
  }
  lte(field: NumericField, bound: number) {
    return this.compare(field, bound, -1);
  }
  orderBy({ key, ascending }: { key: NumericField; ascending: boolean }) {
    const sign = ascending ? 1 : -1;
    return this.replaceRows(this.rows.sort((first, second) => sign * (first[key]! - second[key]!)));
  }
  offset(count: number) {
    return this.replaceRows(this.rows.slice(count));
  }
  limit(count: number) {
    return this.replaceRows(this.rows.slice(0, count));
  }
  async exeForMetadata() {
    return this.rows;
  }
}
