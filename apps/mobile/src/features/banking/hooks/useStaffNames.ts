import { useQuery } from '@tanstack/react-query';

import { useOpenBusiness } from '@/providers/session';

/** By phone number. Only the server has the names, so with no signal there are none. */
export function useStaffNames(): Map<string, string> {
  const { office } = useOpenBusiness();
  const { data } = useQuery({ queryKey: ['staff'], queryFn: () => office.listStaff() });
  return new Map(data?.map(({ phone, name }) => [phone, name]));
}
