import type { Sponsor } from "@yearbook/common/schemas/sponsors";

export interface SponsorsTables {
  sponsors: Omit<Sponsor, "paid" | "wantsCopy"> & { paid: 0 | 1; wantsCopy: 0 | 1 };
}
