import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "./networkService.types";

// Left on, the reachability probe would call a third party every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkService: NetworkService = {
  // `isConnected` is null until it is known.
  watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
