import type { Exporter } from "../exporter";

export const exportProfiles: Exporter = async () => ({ columns: [], rows: [] });
