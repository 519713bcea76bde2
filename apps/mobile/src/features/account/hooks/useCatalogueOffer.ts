import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';

import { useBooks } from '@/providers/session';
import { useSetting } from '@/stores/settings';

/** The business whose owner asked for ready-made items while setting it up. */
export const CATALOGUE_WANTED = {
  key: 'catalogueWantedFor',
  schema: z.string().nullable().catch(null),
};

/** Opens the catalogue once, when that business's Home first shows. */
export function useCatalogueOffer(): void {
  const { businessId } = useBooks();
  const [wantedFor, setWantedFor] = useSetting(CATALOGUE_WANTED);

  useFocusEffect(
    useCallback(() => {
      if (wantedFor !== businessId) return;
      setWantedFor(null);
      router.push('/catalogue');
    }, [businessId, wantedFor, setWantedFor]),
  );
}
