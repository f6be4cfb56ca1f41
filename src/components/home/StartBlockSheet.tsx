import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StartBlock } from '../../domain/startBlock';
import { DEFAULT_THERAPY_PROGRAM } from '../../domain/therapyDefaults';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export function StartBlockSheet({
  block,
  onClose,
}: {
  block: StartBlock;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const nightEnd = useDeviceState(
    ({ paired }) => (paired?.settings ?? DEFAULT_THERAPY_PROGRAM).nightEnd,
  );
  const { formatTimeHHmm } = useTimeFormat();

  function openTherapySettings(): void {
    onClose();
    navigation.navigate('TherapySettings');
  }

  return (
    <Sheet title={getText(`home.startBlock.${block}.title`)} onClose={onClose}>
      <AppText className="mb-1">
        {getText(`home.startBlock.${block}.message`, { time: formatTimeHHmm(nightEnd) })}
      </AppText>
      <Button label={getText('home.startBlock.dismiss')} onPress={onClose} />
      {block === 'night' && (
        <Button
          label={getText('home.startBlock.changeSleepMode')}
          variant="tonal"
          onPress={openTherapySettings}
        />
      )}
    </Sheet>
  );
}
