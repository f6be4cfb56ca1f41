export function ReminderSettingsCard(): null {
  return null;
}
