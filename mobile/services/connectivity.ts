import NetInfo from '@react-native-community/netinfo';
import { HEALTH_URL } from '@/api/health';
import type { ConnectivityService } from './types';

// Left alone, NetInfo polls a third party's address. The app asks its own server, and only in doubt.
NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  onChange: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
