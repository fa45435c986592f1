import type { ExportKind } from "@yearbook/common/schemas/exports";
import type { Exporter } from "../exporter";
import { exportAlbums } from "./albums";
import { exportComments } from "./comments";
import { exportProfiles } from "./profiles";
import { exportQuotes } from "./quotes";
import { exportRankings } from "./rankings";
import { exportSponsors } from "./sponsors";
import { exportTexts } from "./texts";

/** Orders are more than a table; see the printer folder. */
export const EXPORTERS: Record<Exclude<ExportKind, "orders">, Exporter> = {
  profiles: exportProfiles,
  comments: exportComments,
  rankings: exportRankings,
  quotes: exportQuotes,
  texts: exportTexts,
  albums: exportAlbums,
  sponsors: exportSponsors,
};
