import { connectionStore } from "../services/connection";
import { useStore } from "./useStore";

export const useIsOnline = () => useStore(connectionStore) === "online";
