import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/providers/services';

import type { FindableLink } from '@/services/paper/types';
import type { PrinterDevice } from '@bahi/core/printing';

interface FoundPrinters {
  devices: PrinterDevice[];
  isSearching: boolean;
  error: Error | null;
  searchAgain: () => void;
}

/** Searches over each link at once, so paired printers show while the scan is still going. */
export function useFoundPrinters(links: FindableLink[]): FoundPrinters {
  const { printers } = useServices();
  const [round, setRound] = useState(0);
  const searches = useQueries({
    queries: links
      .filter((link) => printers.links.includes(link))
      .map((link) => ({
        queryKey: ['printers', link, round],
        queryFn: () => printers.find(link),
        staleTime: 'static' as const,
      })),
  });

  return {
    devices: searches.flatMap((search) => search.data ?? []),
    isSearching: searches.some((search) => search.isFetching),
    error: searches.find((search) => search.error)?.error ?? null,
    searchAgain: () => setRound(round + 1),
  };
}
