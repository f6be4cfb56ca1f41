import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { showSaveFailedToast } from '../components/ui/toast';
import { useUserServices } from '../contexts/ServicesContext';
import type { CommandOutcome } from '../schemas/deviceProtocol';

type OffsetFailure = Exclude<CommandOutcome, { kind: 'confirmed' }>;

interface OffsetChange {
  /** Lasts until the next tap, or until the stored offset or the device's state changes. */
  failure: OffsetFailure | null;
  setOffset: (offset: number) => void;
}

export function useOffsetChange(): OffsetChange {
  const { intensity, store } = useUserServices().device;
  // The mutation's own result is that of the last tap, which is discarded after a failure.
  const [failure, setFailure] = useState<OffsetFailure | null>(null);
  const { mutate } = useMutation({
    mutationFn: (offset: number) => intensity.setOffset(offset),
    onMutate: () => setFailure(null),
    onSuccess: (outcome) => {
      if ('code' in outcome) setFailure(outcome);
    },
    onError: showSaveFailedToast,
  });

  useEffect(
    () =>
      store.subscribe(({ paired, status }, previous) => {
        const hasOffsetChanged =
          paired?.settings.intensityOffset !== previous.paired?.settings.intensityOffset;
        if (hasOffsetChanged || status?.state !== previous.status?.state) setFailure(null);
      }),
    [store],
  );

  return { failure, setOffset: mutate };
}
