import { downloadFile, uploadFile } from '@/dev/browser/browserTransfer';
import { createLocalStorageMap, createPersistedStore } from '@/dev/browser/localStorageStores';
import { getFrameUri, getOriginalUri, getPlaybackUri, readBytes } from '@/dev/browser/mediaClient';
import { simulateNetwork } from '@/dev/browser/networkSimulation';
import { showPicker } from '@/dev/browser/pickerStore';
import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import { INITIAL_PHONE_STATE } from '@/dev/fakes/phoneState';

/** Keeps the phone's state in localStorage, so each browser profile and origin is one phone. */
export function createBrowserPhone(): FakePhone {
  const store = createPersistedStore('phone', INITIAL_PHONE_STATE);
  simulateNetwork(store);
  return createFakePhone({
    store,
    storedFiles: createLocalStorageMap('dev.file.'),
    secrets: createLocalStorageMap('dev.secret.'),
    showPicker,
    getOriginalUri,
    getPlaybackUri,
    getFrameUri,
    readBytes,
    uploadFile,
    downloadFile,
    reportError: (error) => console.error(error),
  });
}
