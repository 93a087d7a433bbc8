import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // Disables the reachability probe, which polls a Google address on iOS. `configure` removes all
  // listeners, so it must precede the first subscription.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown; a request should then be attempted.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
