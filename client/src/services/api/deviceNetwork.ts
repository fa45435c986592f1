import NetInfo from "@react-native-community/netinfo";
import { getHealth } from "@yearbook/common/endpoints/service";
import { SERVER_URL } from "./serverUrl";

// Left alone, NetInfo would probe a Google host.
NetInfo.configure({
  reachabilityUrl: SERVER_URL + getHealth.path,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
});

export function watchDeviceNetwork(onChange: (isConnected: boolean) => void) {
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
