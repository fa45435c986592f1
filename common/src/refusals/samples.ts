import type { RefusalCatalogue } from "./definition";

export const samplesRefusals = {
  sample_already_requested: {
    status: 409,
    en: "Your class is already waiting for this package.",
    de: "Euer Jahrgang wartet schon auf dieses Paket.",
  },
  sample_already_answered: {
    status: 409,
    en: "This request has been answered, so it cannot be withdrawn.",
    de: "Diese Anfrage wurde schon beantwortet und lässt sich nicht mehr zurückziehen.",
  },
} satisfies RefusalCatalogue;
