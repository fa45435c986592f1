import type { SponsorFields, SponsorTotals } from "../schemas/sponsors";

type Counted = Pick<SponsorFields, "amountCents" | "paid" | "wantsCopy">;

const sum = (sponsors: readonly Counted[]) =>
  sponsors.reduce((cents, sponsor) => cents + sponsor.amountCents, 0);

export const sponsorTotals = (sponsors: readonly Counted[]): SponsorTotals => ({
  count: sponsors.length,
  totalCents: sum(sponsors),
  paidCents: sum(sponsors.filter((sponsor) => sponsor.paid)),
  copies: sponsors.filter((sponsor) => sponsor.wantsCopy).length,
});
