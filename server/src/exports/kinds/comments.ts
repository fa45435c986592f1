import type { Exporter } from "../exporter";

export const exportComments: Exporter = async () => ({ columns: [], rows: [] });
