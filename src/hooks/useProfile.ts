import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { UserProfile } from '../schemas/userProfile';

export function useProfile(): UseQueryResult<UserProfile | null> {
  const { profile } = useUserServices();
  return useQuery({
    queryKey: ['profile'],
    queryFn: () => profile.getProfile(),
    meta: { tables: ['profiles'] },
  });
}
