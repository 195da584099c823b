import { createStore } from 'zustand/vanilla';

import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import { type FakeAsset, INITIAL_PHONE_STATE, type PhoneState } from '@/dev/fakes/phoneState';
import type { MediaFile } from '@/dev/photo-library-server/mediaFile';

export interface FakeAssetOptions extends Partial<MediaFile> {
  isInCloud?: boolean;
  /** The file's contents, for tests of container metadata. */
  bytes?: Uint8Array;
}

export interface FakeDevice extends FakePhone {
  /** The errors passed to the crash reporter. */
  reportedErrors: unknown[];
  /** Adds a video to the photo library and returns its asset id. `width: 0` makes it undecodable. */
  addAsset(options?: FakeAssetOptions): string;
  /** Sets what the user selects whenever the picker opens; null dismisses it. */
  setPickerSelection(assetIds: string[] | null): void;
}

const FIRST_RECORDED_AT_MS = Date.parse('2026-03-14T12:00:00Z');

function createMediaFile(index: number, overrides: Partial<MediaFile>): MediaFile {
  return {
    id: `asset-${index}`,
    fileName: `IMG_${index}.MOV`,
    sizeBytes: 1_000_000,
    durationSec: 14,
    width: 1080,
    height: 1920,
    recordedAtMs: FIRST_RECORDED_AT_MS + index * 60_000,
    modifiedAtMs: null,
    ...overrides,
  };
}

/** In-memory adapters for unit tests: on Wi-Fi, with full photo access and an empty library. */
export function createFakeDevice(initialState: Partial<PhoneState> = {}): FakeDevice {
  const store = createStore<PhoneState>(() => ({
    ...INITIAL_PHONE_STATE,
    photoAccess: 'full',
    ...initialState,
  }));
  const bytesByFileId = new Map<string, Uint8Array>();
  const reportedErrors: unknown[] = [];
  let pickerSelection: FakeAsset[] | null = null;
  let fileCount = 0;

  const phone = createFakePhone({
    store,
    storedFiles: new Map(),
    secrets: new Map(),
    showPicker: async () => pickerSelection,
    getOriginalUri: (file) => `fake://${file.id}/original`,
    getPlaybackUri: (file) => `fake://${file.id}`,
    getFrameUri: (file, timeSec) => `fake://${file.id}/frame/${timeSec}`,
    readBytes: async (file, offset, byteCount) =>
      (bytesByFileId.get(file.id) ?? new Uint8Array()).slice(offset, offset + byteCount),
    async uploadFile({ sizeBytes }, request) {
      request.onProgress({ transferredBytes: sizeBytes, totalBytes: sizeBytes });
      return { status: 200 };
    },
    downloadFile: async () => createMediaFile(++fileCount, {}),
    reportError: (error) => reportedErrors.push(error),
  });

  return {
    ...phone,
    reportedErrors,
    addAsset({ isInCloud = false, bytes, ...overrides } = {}) {
      const file = createMediaFile(++fileCount, overrides);
      if (bytes) bytesByFileId.set(file.id, bytes);
      const asset = { id: file.id, file, recordedAtMs: file.recordedAtMs, isInCloud };
      store.setState(({ assets }) => ({ assets: [...assets, asset] }));
      return asset.id;
    },
    setPickerSelection(assetIds) {
      pickerSelection =
        assetIds && store.getState().assets.filter(({ id }) => assetIds.includes(id));
    },
  };
}
