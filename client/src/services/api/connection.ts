import { createStore } from "../storage/store";

/** `disconnected`: the device has no network. `unreachable`: it has, but the last call failed. */
type Connection = "online" | "unreachable" | "disconnected";

export const connectionStore = createStore<Connection>("online");

export function noteReachability(isReachable: boolean) {
  if (connectionStore.get() === "disconnected") return;
  connectionStore.set(isReachable ? "online" : "unreachable");
}
