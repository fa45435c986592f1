import type { SponsorFields, SponsorTotals } from "../schemas/sponsors";
import { sumOf } from "./arrays";

type Counted = Pick<SponsorFields, "amountCents" | "paid" | "wantsCopy">;

const sum = (sponsors: readonly Counted[]) => sumOf(sponsors, ({ amountCents }) => amountCents);

export const sponsorTotals = (sponsors: readonly Counted[]): SponsorTotals => ({
  count: sponsors.length,
  totalCents: sum(sponsors),
  paidCents: sum(sponsors.filter((sponsor) => sponsor.paid)),
  copies: sponsors.filter((sponsor) => sponsor.wantsCopy).length,
});
