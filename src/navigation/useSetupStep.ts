import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import { useDeviceState } from '../hooks/useDeviceState';
import { useProfile } from '../hooks/useProfile';

type SetupStep = 'loading' | 'restore' | 'disclaimer' | 'pairing' | 'calibration' | 'complete';

/** The first step that the signed-in user has not completed. */
export function useSetupStep(): SetupStep {
  const isCoreRestored = useStore(useUserServices().sync.store, (state) => state.isCoreRestored);
  const isPaired = useDeviceState((state) => state.paired !== null);
  const isCalibrated = useDeviceState((state) => Boolean(state.paired?.calibration));
  const profile = useProfile();

  if (profile.isLoadingError) throw profile.error;
  if (!isCoreRestored) return 'restore';
  // A null profile that is being read again may have just been restored.
  if (!profile.data) return profile.isFetching ? 'loading' : 'disclaimer';
  if (!isPaired) return 'pairing';
  return isCalibrated ? 'complete' : 'calibration';
}
