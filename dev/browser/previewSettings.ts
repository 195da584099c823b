// The localStorage overrides let one exported bundle run against any test stack.

export const SERVER_URL =
  localStorage.getItem('dev.serverUrl') ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  'http://localhost:8000';

export const PHOTO_LIBRARY_URL =
  localStorage.getItem('dev.photoLibraryUrl') ??
  process.env.EXPO_PUBLIC_PHOTO_LIBRARY_URL ??
  'http://127.0.0.1:8082';
