import '@/dev/browser/fakeSystemPicker.css';

import { formatDuration } from '@/src/utils/formatDuration';
import { xor } from 'es-toolkit';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createFileAsset } from '@/dev/browser/defaultAssets';
import { insertAssets } from '@/dev/browser/libraryControls';
import { getFrameUri, storeMediaFile } from '@/dev/browser/mediaClient';
import { type PickerRequest, pickerStore } from '@/dev/browser/pickerStore';
import type { PhoneControls } from '@/dev/fakes/createFakePhone';
import { type FakeAsset, sortAssetsNewestFirst } from '@/dev/fakes/phoneState';

interface AssetCellProps {
  asset: FakeAsset;
  isSelected: boolean;
  onToggle(): void;
}

function AssetCell({ asset: { id, file }, isSelected, onToggle }: AssetCellProps): ReactElement {
  return (
    <button
      role="checkbox"
      aria-checked={isSelected}
      aria-label={file.fileName}
      data-asset-id={id}
      onClick={onToggle}
    >
      {file.width > 0 && (
        <img src={getFrameUri(file, file.durationSec / 2)} alt="" loading="lazy" />
      )}
      <span>{formatDuration(file.durationSec)}</span>
    </button>
  );
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

interface PickerDialogProps {
  controls: PhoneControls;
  request: PickerRequest;
}

function PickerDialog({ controls, request }: PickerDialogProps): ReactElement {
  const { assets } = useSyncExternalStore(controls.subscribe, controls.getState);
  const [selectedIds, setSelectedIds] = useState(request.initialAssetIds);
  const selectedAssets = assets.filter(({ id }) => selectedIds.includes(id));

  async function addFiles(files: File[]): Promise<void> {
    const newAssets = (await Promise.all(files.map(storeMediaFile))).map(createFileAsset);
    insertAssets(controls, newAssets);
    setSelectedIds((ids) => [...ids, ...newAssets.map(({ id }) => id)]);
  }

  return (
    <dialog
      ref={openDialog}
      className="system-picker"
      aria-label="Video picker"
      onCancel={() => request.close(null)}
    >
      <header>
        <button onClick={() => request.close(null)}>Cancel</button>
        <h1>Videos</h1>
        <button
          disabled={selectedAssets.length === 0}
          onClick={() => request.close(selectedAssets)}
        >
          Add
        </button>
      </header>
      <div className="system-picker-grid">
        {sortAssetsNewestFirst(assets).map((asset) => (
          <AssetCell
            key={asset.id}
            asset={asset}
            isSelected={selectedIds.includes(asset.id)}
            onToggle={() => setSelectedIds((ids) => xor(ids, [asset.id]))}
          />
        ))}
      </div>
      <footer>
        <output>{selectedAssets.length} selected</output>
        <label>
          Choose files…
          <input
            type="file"
            multiple
            onChange={(event) => void addFiles([...(event.target.files ?? [])])}
          />
        </label>
      </footer>
    </dialog>
  );
}

/** Stands in for the system's video picker, which is drawn outside the app. */
export function FakeSystemPicker({ controls }: { controls: PhoneControls }): ReactElement | null {
  const request = useStore(pickerStore, (state) => state.request);
  return request && <PickerDialog controls={controls} request={request} />;
}
