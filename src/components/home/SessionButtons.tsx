import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useUserServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { type HomeState, isStartOffered } from '../../domain/homeState';
import type { StartBlock } from '../../domain/startBlock';
import { getText } from '../../locales';
import { runInBackground } from '../../services/backgroundTask';
import { Button } from '../ui/Button';
import { DOUBLE_TAP_MS, StopButton } from '../ui/StopButton';

import { StartBlockSheet } from './StartBlockSheet';

/** Each new object restarts the `DOUBLE_TAP_MS` timeout. */
interface SessionPress {
  kind: 'startAlone' | 'startBesideStop' | 'stop';
}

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
  // Start and Stop replace each other, so a repeated tap would undo the first one.
  const [recentPress, setRecentPress] = useState<SessionPress | null>(null);
  const isStopping = state.kind === 'stopping';
  useEffect(() => {
    if (!recentPress || isStopping) return;
    const timer = setTimeout(() => setRecentPress(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isStopping, recentPress]);

  function handleStart(): void {
    if (recentPress?.kind === 'stop') setRecentPress({ kind: 'stop' });
    if (recentPress) return;
    setRecentPress({ kind: canStop ? 'startBesideStop' : 'startAlone' });
    runInBackground(context, 'therapy.start', device.therapy.startTherapy().then(setStartBlock));
  }

  function handleStop(): void {
    if (recentPress?.kind === 'startAlone') return;
    setRecentPress({ kind: 'stop' });
    runInBackground(context, 'therapy.stop', device.therapy.stopTherapy());
  }

  // A Stop that was already on screen is never ignored, so Start stays to receive the second tap.
  const isStarting = state.kind === 'starting' || recentPress?.kind === 'startBesideStop';
  return (
    <View className="flex-row flex-wrap-reverse gap-2.5">
      {(isStartOffered(state) || isStarting) && (
        <Button
          label={getText(state.kind === 'waiting' ? 'home.startNow' : 'home.start')}
          icon={
            <MaterialCommunityIcons aria-hidden name="play" size={24} color={colors.onPrimary} />
          }
          isBusy={isStarting}
          onPress={handleStart}
          className="grow"
        />
      )}
      {canStop && <StopButton onPress={handleStop} className="grow" />}
      {startBlock && <StartBlockSheet block={startBlock} onClose={() => setStartBlock(null)} />}
    </View>
  );
}
