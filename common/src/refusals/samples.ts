import type { RefusalCatalogue } from "./definition";

export const samplesRefusals = {
  sample_already_requested: {
    status: 409,
    en: "Your class is already waiting for this package.",
    de: "Euer Jahrgang wartet schon auf dieses Paket.",
  },
  samples_not_handled: {
    status: 409,
    en: "Nobody handles sample packages on this server.",
    de: "Auf diesem Server kümmert sich niemand um Musterpakete.",
  },
} satisfies RefusalCatalogue;
