import type { Exporter } from "../exporter";

export const exportSponsors: Exporter = async () => ({ columns: [], rows: [] });
