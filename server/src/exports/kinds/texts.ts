import type { Exporter } from "../exporter";

export const exportTexts: Exporter = async () => ({ columns: [], rows: [] });
