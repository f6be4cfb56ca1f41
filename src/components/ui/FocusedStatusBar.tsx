import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Tabs stay mounted, so only the focused screen may set the status bar's style. */
export function FocusedStatusBar({ isOnDark }: { isOnDark: boolean }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={isOnDark ? 'light' : 'dark'} /> : null;
}
