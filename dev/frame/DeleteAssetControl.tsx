import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { type FakeAsset, sortAssetsNewestFirst } from '@/dev/fakes/phoneState';

interface DeleteAssetControlProps {
  assets: FakeAsset[];
  onDelete(assetId: string): void;
}

export function DeleteAssetControl({ assets, onDelete }: DeleteAssetControlProps): ReactElement {
  return (
    <form className="action-row" action={(form) => onDelete(String(form.get('assetId')))}>
      <select name="assetId" aria-label="Source video">
        {sortAssetsNewestFirst(assets).map(({ id, file, recordedAtMs }) => (
          <option key={id} value={id}>
            {recordedAtMs === null ? 'No date' : format(recordedAtMs, 'd MMM HH:mm')} ·{' '}
            {file.fileName}
          </option>
        ))}
      </select>
      <button disabled={assets.length === 0}>Delete source</button>
    </form>
  );
}
