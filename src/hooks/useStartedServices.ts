import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Adapters } from '../ports/Adapters';
import { type AppServices, startAppServices } from '../services/AppServices';

/** Runs the services while the component is mounted. Null until they have started. */
export function useStartedServices(adapters: Adapters): AppServices | null {
  const [services, setServices] = useState<AppServices | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startAppServices(adapters);
    startup.then(setServices, showBoundary);
    return () => {
      // A failed startup has already reached the error boundary.
      startup.then(({ account }) => account.dispose()).catch(() => undefined);
    };
  }, [adapters, showBoundary]);

  return services;
}
