export function BackupNotices(): null {
  return null;
}
