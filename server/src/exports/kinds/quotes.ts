import type { Exporter } from "../exporter";

export const exportQuotes: Exporter = async () => ({ columns: [], rows: [] });
