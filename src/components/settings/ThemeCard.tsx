import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import type { ThemePreference } from '../../services/PreferencesService';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { showSaveFailedToast } from '../ui/toast';

const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeCard(): ReactElement {
  const { preferences } = useAppServices();
  const theme = useStore(preferences.store, (state) => state.theme);
  const themeChange = useMutation({
    mutationFn: (nextTheme: ThemePreference) => preferences.setTheme(nextTheme),
    onError: showSaveFailedToast,
  });

  return (
    <Card label={getText('settings.theme.label')}>
      <SegmentedControl
        label={getText('settings.theme.label')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: getText(`settings.theme.${value}`),
        }))}
        value={theme}
        onChange={themeChange.mutate}
      />
    </Card>
  );
}
