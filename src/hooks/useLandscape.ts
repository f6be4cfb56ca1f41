import { useTheme } from '../contexts/ThemeContext';
import { getPartOfDay, type PartOfDay } from '../domain/partOfDay';
import { getCurrentMinuteOfDay } from '../services/currentTime';
import { LANDSCAPE_PALETTES, type LandscapeName, type ThemeName } from '../theme/tokens';

import { useClockValue } from './useClockValue';

/** The dark theme never shows a bright sky. */
const LANDSCAPE_NAMES: Record<ThemeName, Record<PartOfDay, LandscapeName>> = {
  light: { morning: 'dawn', afternoon: 'day', evening: 'dusk', night: 'night' },
  dark: { morning: 'night', afternoon: 'night', evening: 'dusk', night: 'night' },
};

interface LandscapeChoice {
  name: LandscapeName;
  partOfDay: PartOfDay;
  hasDarkSky: boolean;
  /** For text on the sky. */
  textColor: 'onDark' | 'text';
}

export function useLandscape(): LandscapeChoice {
  const partOfDay = useClockValue((clock) => getPartOfDay(getCurrentMinuteOfDay(clock)));
  const name = LANDSCAPE_NAMES[useTheme().themeName][partOfDay];
  const { hasDarkSky } = LANDSCAPE_PALETTES[name];
  return { name, partOfDay, hasDarkSky, textColor: hasDarkSky ? 'onDark' : 'text' };
}
