export function BackupSettingsCard(): null {
  return null;
}
