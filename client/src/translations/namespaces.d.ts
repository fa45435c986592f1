import "i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "kit";
    resources: {
      about: typeof import("./about/en").en;
      account: typeof import("./account/en").en;
      albums: typeof import("./albums/en").en;
      broadcasts: typeof import("./broadcasts/en").en;
      clothing: typeof import("./clothing/en").en;
      designVotes: typeof import("./designVotes/en").en;
      exports: typeof import("./exports/en").en;
      forum: typeof import("./forum/en").en;
      ideas: typeof import("./ideas/en").en;
      kit: typeof import("./kit/en").en;
      mottos: typeof import("./mottos/en").en;
      names: typeof import("./names/en").en;
      operator: typeof import("./operator/en").en;
      polls: typeof import("./polls/en").en;
      printer: typeof import("./printer/en").en;
      prints: typeof import("./prints/en").en;
      profiles: typeof import("./profiles/en").en;
      quotes: typeof import("./quotes/en").en;
      rounds: typeof import("./rounds/en").en;
      reports: typeof import("./reports/en").en;
      samples: typeof import("./samples/en").en;
      sponsors: typeof import("./sponsors/en").en;
      texts: typeof import("./texts/en").en;
      writes: typeof import("./writes/en").en;
      yearbook: typeof import("./yearbook/en").en;
    };
  }
}
