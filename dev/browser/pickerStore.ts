import { createStore } from 'zustand/vanilla';

import type { FakeAsset } from '@/dev/fakes/phoneState';

export interface PickerRequest {
  initialAssetIds: string[];
  close(assets: FakeAsset[] | null): void;
}

export const pickerStore = createStore<{ request: PickerRequest | null }>(() => ({
  request: null,
}));

export function showPicker(initialAssetIds: string[]): Promise<FakeAsset[] | null> {
  return new Promise((resolve) => {
    function close(assets: FakeAsset[] | null): void {
      pickerStore.setState({ request: null });
      resolve(assets);
    }
    pickerStore.setState({ request: { initialAssetIds, close } });
  });
}
