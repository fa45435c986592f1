import type { Currency } from "@yearbook/common/rules/money";
import { classById } from "../../models/classes";
import { sponsorsOf } from "../../models/sponsors";
import type { Exporter } from "../exporter";

const columnsIn = (currency: Currency) => ({
  en: ["Name", "Contact", `Amount (${currency})`, "Paid", "Ad size", "Wants a copy", "Note"],
  de: [
    "Name",
    "Kontakt",
    `Betrag (${currency})`,
    "Bezahlt",
    "Anzeige",
    "Möchte ein Exemplar",
    "Notiz",
  ],
});

const AD_SIZES = {
  en: { quarter: "quarter page", half: "half page", full: "full page" },
  de: { quarter: "Viertelseite", half: "halbe Seite", full: "ganze Seite" },
};

export const exportSponsors: Exporter = async ({ db, classId, language }) => {
  const { currency } = await classById(db, classId);
  return {
    columns: columnsIn(currency)[language],
    rows: (await sponsorsOf(db, classId)).map((sponsor) => [
      sponsor.name,
      sponsor.contact,
      { cents: sponsor.amountCents, currency },
      sponsor.paid,
      AD_SIZES[language][sponsor.adSize],
      sponsor.wantsCopy,
      sponsor.note,
    ]),
  };
};
