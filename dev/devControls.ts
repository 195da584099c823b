import type { SafeAreaInsets } from '@/dev/browser/safeArea';
import type { PhoneControls } from '@/dev/fakes/createFakePhone';

export interface NewAsset {
  /** ISO 8601, read in the browser's time zone when it has no offset. Null for no recording time. */
  recordedAt: string | null;
  /** A file name in dev/samples, without its extension. The default is `squat`. */
  sampleName?: string;
  isInCloud?: boolean;
}

export interface LibraryControls {
  /** Adds videos to the photo library, and returns their asset ids in order. */
  addAssets(assets: NewAsset[]): Promise<string[]>;
  clearPhotoLibrary(): Promise<void>;
}

/** Drives the preview's fake phone, from the panel beside the frame and from Playwright. */
export interface DevControls extends PhoneControls, LibraryControls {
  setSafeAreaInsets(insets: SafeAreaInsets): void;
  runBackgroundTask(): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}
