import { connectionStore } from "../../services/api/connection";
import { useStore } from "../device/useStore";

export const useIsOnline = () => useStore(connectionStore) === "online";
