import { useMutation } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';

interface ElectrodeReplacement {
  isReplaced: boolean;
  isSaving: boolean;
  hasFailed: boolean;
  markReplaced: () => void;
  undoReplacement: () => void;
}

export function useElectrodeReplacement(onUndoError: () => void): ElectrodeReplacement {
  const { electrode } = useUserServices().device;
  const replacement = useMutation({ mutationFn: () => electrode.markReplaced() });
  const undo = useMutation({
    mutationFn: async () => {
      if (replacement.data) await electrode.restoreCounters(replacement.data);
    },
    onSuccess: replacement.reset,
    onError: onUndoError,
  });
  return {
    isReplaced: replacement.isSuccess,
    isSaving: replacement.isPending,
    hasFailed: replacement.isError || undo.isError,
    markReplaced: replacement.mutate,
    undoReplacement: undo.mutate,
  };
}
