// Import this file before the adapter under test.
jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-media-library', () => jest.requireActual('./mockMediaLibrary'));
jest.mock('expo-media-library/legacy', () => jest.requireActual('./mockMediaLibrary'));
jest.mock('expo-image', () => jest.requireActual('./mockMediaModules').image);
jest.mock('expo-image-picker', () => jest.requireActual('./mockMediaModules').imagePicker);
jest.mock('expo-video', () => jest.requireActual('./mockMediaModules').video);
jest.mock('expo-video-thumbnails', () => jest.requireActual('./mockMediaModules').videoThumbnails);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./mockMediaModules').imageManipulator,
);
