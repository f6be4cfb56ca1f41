import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { createRecordQueryClient, invalidateOnRecordChanges } from '../hooks/recordQueryClient';
import type { UserServices } from '../services/UserServices';

import { UserServicesContext } from './ServicesContext';

/** The query cache lives as long as this component, which is mounted anew for each user. */
export function UserProvider({
  services,
  children,
}: {
  services: UserServices;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(() => createRecordQueryClient(services.context.crashReporter));

  useLayoutEffect(() => {
    const unsubscribe = invalidateOnRecordChanges(queryClient, services.context.records);
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [queryClient, services]);

  return (
    <UserServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserServicesContext>
  );
}
