import NetInfo from '@react-native-community/netinfo';

// Its probe goes to a public address, and a company's network may have no internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
