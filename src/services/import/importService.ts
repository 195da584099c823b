import { Mutex } from 'async-mutex';
import { throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { sortClipIdsByRecordingTime } from '@/src/db/repositories/localVideoRepository';
import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import type { PickedVideo, VideoAsset } from '@/src/device/photoLibrary';
import {
  createEmptyResult,
  type ImportProgress,
  type ImportResult,
  runImportBatch,
} from '@/src/services/import/importBatch';
import {
  describeAsset,
  describePickedVideo,
  type ImportCandidate,
} from '@/src/services/import/importCandidate';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import { importVideo } from '@/src/services/import/importVideo';
import { startLocalVideoMonitor } from '@/src/services/import/localVideoMonitor';

export interface ImportState {
  /** Stays true after the picker closes, while the system copies the selected videos. */
  isPicking: boolean;
  progress: ImportProgress | null;
  latestResult: ImportResult | null;
}

export interface ImportService {
  store: StoreApi<ImportState>;
  /** Resolves with null when the picker is dismissed. */
  importFromPicker(): Promise<ImportResult | null>;
  importAssets(assets: VideoAsset[]): Promise<ImportResult>;
  /** Stops after the current video. The clips imported so far stay. */
  cancel(): void;
  /** Keeps the clips' availability, links and thumbnails current until it is stopped. */
  start(): () => void;
}

/** Each notification makes every open screen and background service query again. */
const NOTIFICATION_INTERVAL_MS = 2000;

function describePickerFailure(error: unknown): ImportResult {
  if (error instanceof StorageFullError) {
    return { ...createEmptyResult(), interruption: 'storageFull' };
  }
  if (error instanceof VideoUnavailableError) {
    return { ...createEmptyResult(), interruption: 'pickerFailed' };
  }
  throw error;
}

export function createImportService(dependencies: ImportDependencies): ImportService {
  const { database, device } = dependencies;
  const { photoLibrary } = device;
  const store = createStore<ImportState>(() => ({
    isPicking: false,
    progress: null,
    latestResult: null,
  }));
  // A batch and the monitor both link assets to clips, so they must not overlap.
  const linkMutex = new Mutex();
  const scheduleNotification = throttle(
    () => database.notifySubscribers(),
    NOTIFICATION_INTERVAL_MS,
    { edges: ['trailing'] },
  );
  let abortController = new AbortController();

  function importBatch<Video>(
    videos: Video[],
    describeVideo: (video: Video) => Promise<ImportCandidate>,
    signal: AbortSignal,
  ): Promise<ImportResult> {
    const tasks = videos.map(
      (video) => async () => importVideo(dependencies, await describeVideo(video)),
    );
    return linkMutex.runExclusive(async () => {
      const result = await runImportBatch(device, tasks, { signal, onProgress: publishProgress });
      store.setState({ progress: null });
      scheduleNotification.cancel();
      database.notifySubscribers();
      // Batch tagging carries values from one set to the next, so it needs the order of the workout.
      const importedClipIds = await sortClipIdsByRecordingTime(database, result.importedClipIds);
      return publishResult({ ...result, importedClipIds });
    });
  }

  function publishProgress(progress: ImportProgress): void {
    store.setState({ progress });
    scheduleNotification();
  }

  function publishResult(result: ImportResult): ImportResult {
    store.setState({ latestResult: result });
    return result;
  }

  async function importFromPicker(): Promise<ImportResult | null> {
    // With access, the picked videos resolve to assets and need no copies.
    if ((await photoLibrary.getAccess()) === 'undetermined') await photoLibrary.requestAccess();
    if (store.getState().isPicking) return null;

    // Copying can take minutes, during which the user can sign out.
    const { signal } = abortController;
    let videos: PickedVideo[];
    try {
      store.setState({ isPicking: true });
      videos = await photoLibrary.pickVideos();
    } catch (error) {
      return publishResult(describePickerFailure(error));
    } finally {
      store.setState({ isPicking: false });
    }
    if (videos.length === 0) return null;

    try {
      return await importBatch(videos, (video) => describePickedVideo(photoLibrary, video), signal);
    } finally {
      await Promise.all(videos.map((video) => photoLibrary.discardPickedVideo(video)));
    }
  }

  function cancel(): void {
    abortController.abort();
    abortController = new AbortController();
  }

  return {
    store,
    importFromPicker,
    importAssets: (assets) =>
      importBatch(assets, (asset) => describeAsset(photoLibrary, asset), abortController.signal),
    cancel,
    start() {
      const stopMonitor = startLocalVideoMonitor(dependencies, linkMutex);
      return () => {
        stopMonitor();
        cancel();
      };
    },
  };
}
