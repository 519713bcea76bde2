import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useOpenBusiness } from '@/providers/session';

import type { Query } from '@/providers/queries';
import type { Device, Office, StaffMember } from '@bahi/core/sync';

const queryKey = ['logins'];

export interface Logins {
  staff: StaffMember[];
  devices: Device[];
}

/** Logins are kept by the server alone, so this needs a connection. */
export function useLogins(): Query<Logins> {
  const { office } = useOpenBusiness();

  async function readLogins(): Promise<Logins> {
    const [staff, devices] = await Promise.all([office.listStaff(), office.listDevices()]);
    return { staff, devices };
  }

  return useQuery({ queryKey, queryFn: readLogins, refetchOnMount: 'always' });
}

export function useOfficeChange(): (change: (office: Office) => Promise<void>) => Promise<void> {
  const { office, sync } = useOpenBusiness();
  const queryClient = useQueryClient();

  return async (change) => {
    await change(office);
    // An owner may have changed their own role, which a round of sync finds out.
    void sync.syncNow();
    await queryClient.invalidateQueries({ queryKey });
  };
}
