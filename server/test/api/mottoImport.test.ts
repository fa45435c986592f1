import * as api from "@yearbook/common/endpoints/mottos";
import { strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { startWorld } from "../world";

const world = await startWorld();
const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
const upload = (content, apply?: string) => ({
  file: { name: "mottos", bytes: Buffer.from(content) },
  body: { apply },
});
const preview = (content) => operator.call(api.importMottos, upload(content));
const refusal = (content, apply?) => operator.refusal(api.importMottos, upload(content, apply));
const archive = async () => (await operator.call(api.getArchive)).items!;
const workbook = (...sheets: any[][][]) =>
  writeWorkbook(
    sheets.map((data, at) => ({ sheet: `Sheet ${at + 1}`, data, dateFormat: "dd.mm.yyyy" })),
  ).toBuffer();

for (const title of ["=1+1", "'=quoted", "-Lena-", '3/4; "so", ja', "007", "Twin", "twin"]) {
  const body = {
    title,
    description: `@${title}\n\n{year}`,
    tags: ["+plus", "Film", "Eigenes"],
    keywords: ["@home", "Größe"],
    classic: true,
  };
  await operator.call(api.createMotto, { body });
}
await operator.call(api.createMotto, { body: { title: "Only a title" } });

test.each([
  ["csv", "en"],
  ["csv", "de"],
  ["xlsx", "en"],
  ["xlsx", "de"],
] as const)("an export as %s in %s imports again unchanged", async (format, language) => {
  const headers = { "accept-language": language };
  const file = await operator.download(api.exportMottos, { query: { format }, headers });
  const unchanged = (await archive()).length;
  expect(await preview(file)).toMatchObject({
    counts: { added: 0, changed: 0, wrong: 0, unchanged },
    ignoredColumns: [],
  });
});

const SAVED = {
  plain: 'Title,Description,Tags\nNeu Größe,"Eins, zwei","film, food"\n',
  german: "\ufeffTITEL ;beschreibung;Themen;;\r\nNeu Größe;Eins, zwei;Film & Serien, Essen;;\r\n",
  titled: "Motto;;\n\nTags;Motto;Description\n;;\nfilm|food;Neu Größe;Eins, zwei\n\n",
  tabs: "Title\tLanguage\tDescription\tTags\rNeu Größe\t\tEins, zwei\tfilm;food",
  hinted: "sep=;\nTitle;Description;Tags\nNeu Größe;Eins, zwei;film,food",
  unicode: Buffer.from(
    "\ufeffTitle\tDescription\tTags\r\nNeu Größe\tEins, zwei\tfilm,food",
    "utf16le",
  ),
  workbook: await workbook(
    [["Read me"]],
    [
      ["Our list"],
      [],
      [null, "title", "Tags", "Description"],
      [null, "Neu Größe", "film, food", "Eins, zwei"],
    ],
  ),
};

test.each(Object.entries(SAVED))("a file saved %s gives the same entry", async (_, content) => {
  const { version, counts } = await preview(content);
  expect(counts).toEqual({ added: 1, changed: 0, unchanged: 0, wrong: 0 });
  await operator.call(api.importMottos, upload(content, version));
  const added = (await archive()).find(({ title }) => title === "Neu Größe");
  expect(added).toMatchObject({
    description: "Eins, zwei",
    tags: ["film", "food"],
    language: "de",
  });
  await operator.call(api.removeMotto, { params: added });
});

test("a preview changes nothing, and columns that a file lacks stay as they are", async () => {
  const before = await archive();
  const file = "ID,Title,Trademark,Notes\nde-abitar,ABItar 2,yes,x\n,ABI Vegas,ja,\n7,Abikalipse,,";
  const planned = await preview(file);
  expect(planned).toMatchObject({
    applied: false,
    added: [{ row: 4, title: "Abikalipse", looksLike: "ABIkalypse" }],
    changed: [
      { row: 2, changes: [{ field: "title", before: "ABItar", after: "ABItar 2" }] },
      { row: 3, changes: [{ field: "trademark", before: "no", after: "yes" }] },
    ],
    ignoredColumns: ["Notes"],
  });
  expect(await archive()).toEqual(before);

  await operator.call(api.importMottos, upload(file, planned.version));
  const vegas = before.find(({ id }) => id === "de-abi-vegas");
  expect(await archive()).toContainEqual({ ...vegas, trademark: true });
  expect((await refusal(file, planned.version)).code).toBe("import_outdated");
});

test("wrong rows are named, and keep the good ones out too", async () => {
  const before = await archive();
  const file = `Title,Description,Tags,Language,Trademark
Good,"Two
lines",,,

,No title,,,
${"x".repeat(81)},Long,,,
French,Oui,,fr,
Unsure,Hm,,,maybe
good,Again,,,
Slipped,One, two,,,no
TWIN,Which one,,,
Tagged,So,${"t".repeat(41)},,`;
  const { wrong, version } = await preview(file);
  expect(wrong.map(({ message }) => message)).toEqual([
    "Row 4: “Title” is empty.",
    "Row 5: “Title” is longer than 80 characters.",
    "Row 6: the language “fr” is neither German (de) nor English (en).",
    "Row 7: “Trademark” must be yes or no, not “maybe”.",
    "Row 8 is the same motto as row 2.",
    expect.stringMatching(/^Row 9 has text beyond/),
    expect.stringMatching(/^Row 10: several mottos/),
    expect.stringMatching(/^Row 11: “Tags” takes/),
  ]);
  expect(await refusal(file, version)).toMatchObject({ status: 400, message: wrong[0]!.message });
  expect(await archive()).toEqual(before);
});

test("keywords and the classic mark are imported", async () => {
  const file = 'Titel;Suchbegriffe;Klassiker\nGanz neu;"Quokka; Beuteltier, quokka";x';
  await operator.call(api.importMottos, upload(file, (await preview(file)).version));
  const { items } = await operator.call(api.searchMottos, { query: { q: "Beuteltiere" } });
  expect(items).toMatchObject([
    { title: "Ganz neu", keywords: ["Quokka", "Beuteltier"], classic: true },
  ]);
});

test("the preview shows each row's cells, and leaves a lone title to the operator", async () => {
  const { added, wrong } = await preview("Title,Description,Notes\nAlone,,\n,Untitled,check");
  expect(added).toEqual([{ row: 2, title: "Alone", cells: [{ column: "Title", text: "Alone" }] }]);
  expect(wrong[0]!.cells).toEqual([
    { column: "Description", text: "Untitled" },
    { column: "Notes", text: "check" },
  ]);
});

test.each([
  ["Name,Motto\nLena Vogt,Quokka Quartett", "Quokka Quartett", false],
  ["Name,Description\nQuokka Quartett,Vier", "Quokka Quartett", false],
  ["Name,Email,Class\nLena Vogt,lena@example.org,12b", "Lena Vogt", true],
])("%j has the title %s, and looks like people: %s", async (file, title, looksLikePeople) => {
  expect(await preview(file)).toMatchObject({ added: [{ title }], looksLikePeople });
});

test("a number in a workbook is text, but a date is asked about", async () => {
  const { added, wrong } = await preview(await workbook([["Title"], [404], [new Date()]]));
  expect(added).toMatchObject([{ title: "404" }]);
  expect(wrong).toMatchObject([{ row: 3, code: "import_row_date" }]);
});

const parts = unzipSync(await workbook([["Title"], ["One"]]));
const SHEET = "xl/worksheets/sheet1.xml";
const withSheet = (change: (xml: string) => string) =>
  zipSync({ ...parts, [SHEET]: strToU8(change(Buffer.from(parts[SHEET]!).toString())) });

test.each([
  ["import_no_header", "Row", ""],
  ["import_no_header", "rows", "ABI Vegas,Jackpot"],
  ["import_column_twice", "Row 1", "Title,Motto\na,b"],
  ["import_stray_quote", "Row 3", 'Title,Description\na,b\nc,"open\ne,f'],
  ["import_not_utf8", "Row 2", Buffer.from("Titel;Beschreibung\nGröße;x", "latin1")],
  ["import_wrong_type", "XLSX", Buffer.from("d0cf11e0a1b11ae10000", "hex")],
  ["import_wrong_type", "XLSX", zipSync({ "a.txt": strToU8("Title") })],
  ["import_wrong_type", "XLSX", zipSync(parts).subarray(0, 900)],
  ["import_several_sheets", "Sheet 2", await workbook([["Title"]], [["Titel"]])],
  ["import_too_big", "25000 rows", `Title${"\n".repeat(30_000)}x`],
  ["import_too_big", "52 columns", `Title\n${",".repeat(100_000)}`],
  ["import_too_big", "30 MB", withSheet((xml) => xml + " ".repeat(31 * 2 ** 20))],
  ["import_too_big", "columns", withSheet((xml) => xml.replace('"A2"', '"XFD2"'))],
  ["import_too_big", "rows", withSheet((xml) => xml.replace('r="2"', 'r="999999999"'))],
  ["too_large", "5 MB", Buffer.alloc(5 * 2 ** 20 + 1, "a")],
])("refuses with %s, naming %s", async (code, cause, content) => {
  const message = expect.stringMatching(new RegExp(cause, "i"));
  expect(await refusal(content)).toMatchObject({ code, message });
});
