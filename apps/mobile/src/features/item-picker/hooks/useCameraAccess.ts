import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/services';

type Access = 'asking' | 'allowed' | 'refused';

/** Asks for the camera, and looks again when the person comes back from the system's settings. */
export function useCameraAccess(): { access: Access; giveUp: () => void } {
  const { scanner } = useServices();
  const [access, setAccess] = useState<Access>('asking');

  useEffect(() => {
    function follow(answer: Promise<boolean>): void {
      answer.then(
        (allowed) => setAccess(allowed ? 'allowed' : 'refused'),
        () => setAccess('refused'),
      );
    }

    follow(scanner.askPermission());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow(scanner.hasPermission());
    });
    return () => subscription.remove();
  }, [scanner]);

  return { access, giveUp: () => setAccess('refused') };
}
