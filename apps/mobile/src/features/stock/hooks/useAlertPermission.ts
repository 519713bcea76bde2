import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { useSetting } from '@/stores/settings';

const QUERY_KEY = ['alert-permission'];
const ASKED = { key: 'alertPermissionAsked', schema: z.boolean().catch(false) };

interface AlertPermissionState {
  /** Undefined until the system has answered. */
  granted: boolean | undefined;
  /** Once the system will no longer ask, this opens its settings. */
  ask: () => Promise<void>;
  /** For a moment when the alert makes sense but was not asked for. It never nags. */
  askOnce: () => Promise<void>;
}

export function useAlertPermission(): AlertPermissionState {
  const t = useText();
  const { dailyAlert, openSystemSettings } = useServices();
  const queryClient = useQueryClient();
  const [asked, setAsked] = useSetting(ASKED);
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: () => dailyAlert.permission() });
  const canAsk = data !== undefined && !data.granted && data.canAskAgain;

  async function ask(): Promise<void> {
    if (!canAsk) return openSystemSettings();
    setAsked(true);
    queryClient.setQueryData(QUERY_KEY, await dailyAlert.askPermission(t('items.filters.low')));
  }

  async function askOnce(): Promise<void> {
    if (canAsk && !asked) await ask();
  }
  return { granted: data?.granted, ask, askOnce };
}
