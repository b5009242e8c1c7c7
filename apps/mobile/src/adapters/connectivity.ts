import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/connectivity';

// The server can be on a local network, so NetInfo's probe of the public internet is irrelevant.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
