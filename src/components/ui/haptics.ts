import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A phone without a vibration motor rejects; the action itself has succeeded.
  selectionAsync().catch(() => undefined);
}
