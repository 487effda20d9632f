import NetInfo from '@react-native-community/netinfo';
import { createSignal } from '../signal';

// Left alone, NetInfo pings Google every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const online = createSignal(true, report =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false)),
);
