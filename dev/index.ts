import { registerRootComponent } from 'expo';

import { reserveSqliteFiles } from '@/dev/browser/reserveSqliteFiles';
import { createPreviewRoot } from '@/dev/createPreviewRoot';
import { PhoneFramePage } from '@/dev/frame/PhoneFramePage';

const FRAME_MIN_WINDOW_WIDTH = 720;

// A wide window shows the frame page, which loads this bundle again inside a phone-sized iframe.
const isFramed = window.parent !== window;
const showsFramePage = !isFramed && window.innerWidth >= FRAME_MIN_WINDOW_WIDTH;

if (showsFramePage) {
  registerRootComponent(PhoneFramePage);
} else {
  // Created before the first await, so that `window.devControls` exists when the page has loaded.
  const PreviewRoot = createPreviewRoot(isFramed);
  void reserveSqliteFiles().then(() => registerRootComponent(PreviewRoot));
}
