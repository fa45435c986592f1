import type { Exporter } from "../exporter";

export const exportRankings: Exporter = async () => ({ columns: [], rows: [] });
