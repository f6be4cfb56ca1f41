import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type {
  LocalValueDefinition,
  LocalValueRepository,
} from '../repositories/LocalValueRepository';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

const THEME_VALUE: LocalValueDefinition<ThemePreference> = {
  name: 'theme',
  schema: themePreferenceSchema,
  defaultValue: 'system',
};

/** Preferences of this phone, which outlive a sign-out. */
export class PreferencesService {
  readonly store = createStore(() => ({ theme: THEME_VALUE.defaultValue }));

  constructor(private readonly phoneValues: LocalValueRepository) {}

  async loadPreferences(): Promise<void> {
    this.store.setState({ theme: await this.phoneValues.readValue(THEME_VALUE) });
  }

  async setTheme(theme: ThemePreference): Promise<void> {
    this.store.setState({ theme });
    await this.phoneValues.writeValue(THEME_VALUE, theme);
  }
}
