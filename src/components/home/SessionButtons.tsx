import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { StartBlockSheet } from './StartBlockSheet';
import { useUserServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { type HomeState, isStartOffered } from '../../domain/homeState';
import type { StartBlock } from '../../domain/startBlock';
import { getText } from '../../locales';
import { runInBackground } from '../../services/backgroundTask';
import { Button } from '../ui/Button';
import { DOUBLE_TAP_MS, StopButton } from '../ui/StopButton';

export function SessionButtons({
  state,
  canStop,
}: {
  state: HomeState;
  canStop: boolean;
}): ReactElement {
  const { context, device } = useUserServices();
  const { colors } = useTheme();
  const [startBlock, setStartBlock] = useState<StartBlock | null>(null);
  const lastPressAt = useRef(0);

  // Start and Stop replace each other, so the second tap of a double tap would undo the first.
  function runUnlessDoubleTap(operation: string, run: () => Promise<unknown>): void {
    const nowMs = context.clock.getNowMs();
    if (Math.abs(nowMs - lastPressAt.current) < DOUBLE_TAP_MS) return;
    lastPressAt.current = nowMs;
    runInBackground(context, operation, run());
  }

  return (
    <View className="flex-row flex-wrap-reverse gap-2.5">
      {isStartOffered(state) && (
        <Button
          label={getText(state.kind === 'waiting' ? 'home.startNow' : 'home.start')}
          icon={
            <MaterialCommunityIcons aria-hidden name="play" size={24} color={colors.onPrimary} />
          }
          isBusy={state.kind === 'starting'}
          onPress={() =>
            runUnlessDoubleTap('therapy.start', () =>
              device.therapy.startTherapy().then(setStartBlock),
            )
          }
          className="grow"
        />
      )}
      {canStop && (
        <StopButton
          onPress={() => runUnlessDoubleTap('therapy.stop', () => device.therapy.stopTherapy())}
          className="grow"
        />
      )}
      {startBlock && <StartBlockSheet block={startBlock} onClose={() => setStartBlock(null)} />}
    </View>
  );
}
