import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { COLORS_BY_THEME, MIN_TOUCH_SIZE } from '../../src/theme/tokens';
import type { AppHost } from '../AppHost';

import type { DevControl, DevControlGroup } from './DevControl';

/** Wraps the app with a handle on the right edge that opens the controls. */
export function createDevPanel(
  host: AppHost,
  groups: readonly DevControlGroup[],
): ComponentType<{ children: ReactNode }> {
  return function DevPanel({ children }): ReactElement {
    const isAppMounted = useStore(host.store, (state) => state.isAppMounted);
    const [isOpen, setIsOpen] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    async function runControl(control: DevControl): Promise<void> {
      try {
        setErrorMessage(null);
        await control.run();
        setIsOpen(false);
      } catch (error) {
        setErrorMessage(String(error));
      }
    }

    return (
      <View style={styles.root}>
        {isAppMounted && children}
        <Pressable
          testID="dev-panel-handle"
          role="button"
          aria-label="Simulator controls"
          hitSlop={{ left: 6 }}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        />
        {isOpen && (
          <ScrollView
            testID="dev-panel"
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            {errorMessage !== null && <Text style={styles.error}>{errorMessage}</Text>}
            {groups.map(({ title, controls }) => (
              <View key={title} style={styles.group}>
                <Text style={styles.title}>{title}</Text>
                {controls.map((control) => (
                  <Pressable
                    key={control.label}
                    role="button"
                    onPress={() => void runControl(control)}
                    style={styles.control}
                  >
                    <Text style={styles.label}>{control.label}</Text>
                  </Pressable>
                ))}
              </View>
            ))}
          </ScrollView>
        )}
      </View>
    );
  };
}

const colors = COLORS_BY_THEME.dark;

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    right: 0,
    top: '28%',
    width: 10,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.accent,
  },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: '42%',
    backgroundColor: colors.background,
  },
  content: { gap: 16, padding: 16, paddingBottom: 48 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%', color: colors.textMuted, fontWeight: '700' },
  control: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.surfaceInset,
  },
  label: { color: colors.text },
  error: { color: colors.danger },
});
