import { addNetworkStateListener } from 'expo-network';

import type { Network } from '@bahi/core/sync';

export const network: Network = {
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
