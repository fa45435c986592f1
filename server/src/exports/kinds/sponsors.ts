import { sponsorsOf } from "../../models/sponsors";
import type { Exporter } from "../exporter";

const COLUMNS = {
  en: ["Name", "Contact", "Amount (EUR)", "Paid", "Ad size", "Wants a copy", "Note"],
  de: ["Name", "Kontakt", "Betrag (EUR)", "Bezahlt", "Anzeige", "Möchte ein Exemplar", "Notiz"],
};

const AD_SIZES = {
  en: { quarter: "quarter page", half: "half page", full: "full page" },
  de: { quarter: "Viertelseite", half: "halbe Seite", full: "ganze Seite" },
};

export const exportSponsors: Exporter = async ({ db, classId, language }) => ({
  columns: COLUMNS[language],
  rows: (await sponsorsOf(db, classId)).map((sponsor) => [
    sponsor.name,
    sponsor.contact,
    { cents: sponsor.amountCents },
    sponsor.paid,
    AD_SIZES[language][sponsor.adSize],
    sponsor.wantsCopy,
    sponsor.note,
  ]),
});
