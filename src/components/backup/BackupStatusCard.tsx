export function BackupStatusCard(): null {
  return null;
}
