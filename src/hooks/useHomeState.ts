import { useShallow } from 'zustand/react/shallow';

import { deriveHomeState, type HomeState, isStopOffered } from '../domain/homeState';
import { getDeadline } from '../domain/statusSnapshot';
import { MS_PER_MINUTE } from '../domain/timeUnits';
import { getCurrentTimeHHmm } from '../services/currentTime';
import { selectDeviceProgram } from '../stores/deviceStore';

import { useClockValue, useToday } from './useClockValue';
import { useDeviceState } from './useDeviceState';
import { useSessionsOnDate } from './useSessionsOnDate';

export function useCurrentTimeHHmm(): string {
  return useClockValue(getCurrentTimeHHmm);
}

export function useHomeState(): { state: HomeState; canStop: boolean } {
  const deviceInputs = useDeviceState(
    useShallow((state) => ({
      connection: state.connection,
      status: state.status,
      pendingCommandName: state.pendingCommandName,
      commandFailure: state.commandFailure,
      program: selectDeviceProgram(state),
    })),
  );
  const deadline = getDeadline(deviceInputs.status) ?? 0;
  const inputs = {
    ...deviceInputs,
    lastEndReason: useSessionsOnDate(useToday()).data?.at(-1)?.endReason ?? null,
    hasDeadlinePassed: useClockValue((clock) => clock.getNowMs() >= deadline, {
      periodMs: MS_PER_MINUTE,
      anchorMs: deadline,
    }),
    timeHHmm: useCurrentTimeHHmm(),
  };
  return { state: deriveHomeState(inputs), canStop: isStopOffered(inputs) };
}
