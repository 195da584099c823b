import { App } from '@/app/App';
import { TEMPORARY_DIRECTORY } from '@/src/device/storagePaths';
import { runBackgroundTask } from '@/src/services/backgroundTask';
import { createServiceContainer } from '@/src/services/serviceContainer';
import type { ComponentType, ReactElement } from 'react';

import { createBrowserPhone } from '@/dev/browser/createBrowserPhone';
import { FakeSystemPicker } from '@/dev/browser/FakeSystemPicker';
import { createLibraryControls } from '@/dev/browser/libraryControls';
import { SERVER_URL } from '@/dev/browser/previewSettings';
import { installPreviewWorkarounds } from '@/dev/browser/previewWorkarounds';
import { simulateSafeArea } from '@/dev/browser/safeArea';

/** Builds the app on a fake phone, and exposes that phone's controls as `window.devControls`. */
export function createPreviewRoot(isFramed: boolean): ComponentType {
  installPreviewWorkarounds();
  const device = createBrowserPhone();
  void device.fileStorage.deleteDirectory(TEMPORARY_DIRECTORY);
  const container = createServiceContainer({ device, serverUrl: SERVER_URL });

  window.devControls = {
    ...device.controls,
    ...createLibraryControls(device.controls),
    setSafeAreaInsets: simulateSafeArea(isFramed),
    runBackgroundTask: () => runBackgroundTask(container, new AbortController().signal),
  };

  return function PreviewRoot(): ReactElement {
    return (
      <>
        <App container={container} />
        <FakeSystemPicker controls={device.controls} />
      </>
    );
  };
}
