import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { View } from 'react-native';

import { layout } from '@/theme';

/** The ids of the open sheets, with the one on top last. */
const OpenSheets = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => {}]);

/** Draws sheets over its screens, and meanwhile keeps screen readers out of those screens. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <OpenSheets value={[ids, setIds]}>
      <BottomSheetModalProvider>
        {/* If it were flattened away, each sheet would move the native screens to a new parent. */}
        <View collapsable={false} aria-hidden={ids.length > 0} style={layout.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheets>
  );
}

/** Counts a sheet as open while it is mounted, and tells whether it is the one on top. */
export function useIsTopSheet(): boolean {
  const id = useId();
  const [ids, setIds] = use(OpenSheets);

  useEffect(() => {
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, [id, setIds]);
  return ids.at(-1) === id;
}
