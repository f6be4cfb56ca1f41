import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { NightWindow } from '../../domain/nightWindow';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { TimeSheet } from '../ui/TimeSheet';

import type { ProgramEditorProps } from './ProgramCard';

export function NightWindowRow({ program, onEdit }: ProgramEditorProps): ReactElement {
  const { formatTimeHHmm } = useTimeFormat();
  const isNarrowLayout = useIsNarrowLayout();
  const [editedField, setEditedField] = useState<keyof NightWindow | null>(null);

  function renderTimeButton(field: keyof NightWindow): ReactElement {
    const time = formatTimeHHmm(program[field]);
    const name = getText(`therapySettings.night.${field}`);
    const fullLabel = getText('therapySettings.night.buttonLabel', { name, time });
    return (
      <Chip
        role="button"
        icon={field === 'nightStart' ? 'moon' : 'sun'}
        label={isNarrowLayout ? fullLabel : time}
        accessibilityLabel={fullLabel}
        onPress={() => setEditedField(field)}
        className="grow"
      />
    );
  }

  function getErrorMessage(timeHHmm: string): string | null {
    const otherTimeHHmm = editedField === 'nightStart' ? program.nightEnd : program.nightStart;
    return timeHHmm === otherTimeHHmm ? getText('therapySettings.night.equalTimes') : null;
  }

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {renderTimeButton('nightStart')}
      {!isNarrowLayout && (
        <AppText variant="secondary" color="textMuted">
          {getText('therapySettings.night.to')}
        </AppText>
      )}
      {renderTimeButton('nightEnd')}
      {editedField && (
        <TimeSheet
          title={getText(`therapySettings.night.${editedField}`)}
          initialTimeHHmm={program[editedField]}
          getErrorMessage={getErrorMessage}
          onSave={(timeHHmm) => {
            onEdit({ [editedField]: timeHHmm });
            setEditedField(null);
          }}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  );
}
