export function UploadConsentHost(): null {
  return null;
}
