import { memo, type ReactElement } from 'react';

import { useSettingsEditor } from '../../hooks/useTherapySettings';
import type { EditableSettings } from '../../stores/settingsEditStore';

import { DayPreviewCard } from './DayPreviewCard';
import { DayPreviewTiles } from './DayPreviewTiles';
import { PatternCard } from './PatternCard';
import { SessionTimingCard } from './SessionTimingCard';
import { SleepModeCard } from './SleepModeCard';
import { WeatherAdjustmentCard } from './WeatherAdjustmentCard';

/** Memoized, so that an edit renders the cards on its tap and not again when it is stored. */
export const SettingsCards = memo(function SettingsCards({
  settings,
}: {
  settings: EditableSettings;
}): ReactElement {
  const { editSettings, adjustGap } = useSettingsEditor();
  return (
    <>
      <PatternCard program={settings} onEdit={editSettings} />
      <SleepModeCard program={settings} onEdit={editSettings} />
      <DayPreviewCard program={settings} />
      <SessionTimingCard program={settings} onEdit={editSettings} onAdjustGap={adjustGap} />
      <DayPreviewTiles program={settings} />
      <WeatherAdjustmentCard
        isOn={settings.weatherAdjust}
        onChange={(weatherAdjust) => editSettings({ weatherAdjust })}
      />
    </>
  );
});
