import { connectionStore } from "../../services/api/connection";
import { useStore } from "../app/useStore";

export const useIsOnline = () => useStore(connectionStore) === "online";
