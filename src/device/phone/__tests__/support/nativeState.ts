import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

export interface NativeAsset {
  /** The Photos identifier or the MediaStore id, without a URI scheme. */
  rawId: string;
  id: string;
  filename: string;
  creationTime: number | null;
  modificationTime: number | null;
  duration: number | null;
  width: number;
  height: number;
  size: number;
  isSlowMotion: boolean;
  /** Offloaded to iCloud while the phone is offline, or corrupt. */
  isUnreadable: boolean;
}

function createInitialState() {
  return {
    /** Contents by URI. */
    files: new Map<string, Uint8Array>(),
    directories: new Set<string>(),
    assets: [] as NativeAsset[],
    pickedAssets: null as NativeAsset[] | null,
    availableDiskSpace: 10 * 1024 ** 3,
    permission: { granted: true, canAskAgain: true, accessPrivileges: 'all' },
  };
}

/** The phone that the mocked Expo modules read and write. */
export const nativeState = createInitialState();

export function resetNativeState(platform: (typeof PLATFORMS)[number]) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(nativeState, createInitialState());
}

export function addNativeAsset(overrides: Partial<NativeAsset> = {}) {
  const number = nativeState.assets.length + 1;
  const isIos = Platform.OS === 'ios';
  const rawId = isIos ? `ABC${number}/L0/001` : `100${number}`;
  const asset: NativeAsset = {
    rawId,
    id: isIos ? `ph://${rawId}` : `content://media/external/video/media/${rawId}`,
    filename: isIos ? `IMG_${number}.MOV` : `VID_${number}.mp4`,
    creationTime: 1_773_550_020_000,
    modificationTime: 1_773_560_000_000,
    duration: 14_200,
    width: 1080,
    height: 1920,
    size: 5000,
    isSlowMotion: false,
    isUnreadable: false,
    ...overrides,
  };
  nativeState.assets.push(asset);
  return asset;
}

export function findNativeAsset(id: string) {
  return nativeState.assets.find((asset) => asset.id === id);
}

export function listFileUris() {
  return [...nativeState.files.keys()];
}
