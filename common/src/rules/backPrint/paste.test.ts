import fc from "fast-check";
import { expect, test } from "vitest";
import { splitName } from "./nameParts";
import { planPaste } from "./paste";

const known = (...names: string[]) =>
  names.map((name, at) => ({
    id: `${at}`,
    name,
    ...splitName(name),
    accountName: name,
    omitted: null,
  }));
const added = (plan) => plan.rows.filter(({ isAdded }) => isAdded).map(({ name }) => name);
const reasons = (text: string, ...names: string[]) =>
  planPaste({ text }, known(...names)).rows.map(({ reason }) => reason);

test.each([
  "Lena Müller\nMax von Arnim",
  "1. Lena Müller (12b)\r\n\r\n2) Max von Arnim 12a\r\n",
  "• Lena Müller,\n- Max von Arnim",
  "Müller, Lena\nvon Arnim, Max",
  "Müller,Lena\nArnim,Max von",
  "Lena Müller\nArnim, Max von",
  "Klassenliste 12b\nMüller, Lena, 12b\nvon Arnim, Max, 12b",
  "Our Leavers\n\nMüller\tLena\nvon Arnim\tMax",
  "Lena\tMüller\nMax\tvon Arnim",
  "1\tMüller\tLena\tw\t01.02.2009\n\t\t\n2\tvon Arnim\tMax\tm\t03.04.2009",
  "Goethe-Gymnasium;;\nNr.;Name;Vorname;Ort\n1;Müller;Lena;Bad Berka\n2;von Arnim;Max;Jena",
  'First name,Last name,Email\n"Lena","Müller",l@example.org\nMax,von Arnim,',
  'Name,Form\n"Müller, Lena",12b\n"von Arnim, Max",12b',
  "Name, Vorname\nMüller, Lena\nvon Arnim, Max",
  "Nachname Vorname\nMüller Lena\nvon Arnim Max",
  "Lena Müller\nLehrer:\nMax von Arnim",
  "Nr.   Name        Vorname\n1     Müller      Lena\n2     von Arnim   Max",
  "| Surname | First name |\n|---|---|\n| Müller | Lena |\n| von Arnim | Max |",
  "\ufeffLena\u00a0Mu\u0308ller\rMax  von Arnim",
])("reads %j", (text) => {
  const plan = planPaste({ text }, []);
  expect([added(plan), plan.isAmbiguous]).toEqual([["Lena Müller", "Max von Arnim"], false]);
});

test("names in one row of a chat are a name each", () => {
  const text = "Lena Müller, Ben Zimmer, Mia Kunz";
  expect(added(planPaste({ text }, []))).toEqual(text.split(", "));
});

test("asks about an order that nothing shows, or that is not the usual one", () => {
  const isAmbiguous = (text: string, ...names) => planPaste({ text }, known(...names)).isAmbiguous;
  expect(isAmbiguous("Werner\tOtto\nAli\tKaya")).toBe(true);
  expect(isAmbiguous("Werner\tOtto\nAli\tKaya", "Ali Kaya")).toBe(false);
  expect(isAmbiguous("Müller Lena\nZimmer Ben\nKunz Clara")).toBe(true);
  expect(isAmbiguous("Werner Otto\nKaya, Ali")).toBe(false);
});

test("holds back what is doubtful, and counts namesakes", () => {
  expect(
    reasons("Lena Müller, Ben Zimmer\nAbi 2027\nx@example.org\n" + "von ".repeat(20_000)),
  ).toEqual(["unclear", "unclear", "unclear", "tooLong"]);
  const text = "lena müller\nLena Müller\nLena Mueller\nMüller Lena";
  expect(reasons(text, "Lena Müller")).toEqual(["listed", "repeated", "similar", "similar"]);
  expect(reasons(text, "Lena Müller", "Lena Müller").slice(0, 2)).toEqual(["listed", "listed"]);
});

const people = fc.uniqueArray(
  fc.record({
    firstName: fc.constantFrom("Lena", "Anna Maria", "Jan-Ole", "Şeyma", "Тарас", "محمد", "伟"),
    surname: fc.constantFrom("Müller", "von der Heide", "O'Neil", "Nguyễn", "Шевченко", "王"),
  }),
  { minLength: 1, selector: (each) => JSON.stringify(each) },
);
const table = fc.record({
  separator: fc.constantFrom("\t", ";", ","),
  lineEnd: fc.constantFrom("\n", "\r\n", "\n\n"),
  header: fc.boolean(),
  numbered: fc.boolean(),
  quoted: fc.boolean(),
  order: fc.constantFrom("surnameFirst" as const, "firstNameFirst" as const),
});

test("any table gives exactly its people, and pasting it again adds nobody", () => {
  fc.assert(
    fc.property(people, table, (list, { separator, lineEnd, header, numbered, quoted, order }) => {
      const rows = [...(header ? [{ firstName: "Vorname", surname: "Nachname" }] : []), ...list];
      const lines = rows.map(({ firstName, surname }, at) => {
        const pair = order === "surnameFirst" ? [surname, firstName] : [firstName, surname];
        const cells = [...(numbered ? [`${at}.`] : []), ...pair];
        return cells.map((cell) => (quoted ? `"${cell}"` : cell)).join(separator);
      });
      const request = { text: lines.join(lineEnd), order: header ? undefined : order };
      const plan = planPaste(request, []);
      const found = plan.rows.filter(({ isAdded }) => isAdded);
      expect(found).toMatchObject(list);
      expect(added(planPaste(request, known(...added(plan))))).toEqual([]);
    }),
    { seed: 14, numRuns: 400 },
  );
});

test("any text gives clean names of a printable length", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(...'\t\n,;" 1.', "Name", "von"),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      for (const name of added(planPaste({ text: pieces.join("") }, []))) {
        expect(name).toMatch(/^\S(?:[^\t\r\n]{0,78}\S)?$/);
      }
    }),
    { seed: 14, numRuns: 400 },
  );
});
