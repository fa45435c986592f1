import type { Exporter } from "../exporter";

export const exportAlbums: Exporter = async () => ({ columns: [], rows: [] });
