import fc from "fast-check";
import { expect, test } from "vitest";
import { Folder } from "./folder";

const EMPTY = Buffer.alloc(0);

test.each([
  ["Lena Müller", "Lena Müller"],
  ["محمد علي", "محمد علي"],
  ["../..\\a:b", "_.._a_b"],
  ["nul", "nul_"],
  ["COM1.old", "COM1_.old"],
  ["Conrad Jr. ", "Conrad Jr"],
  ["..", "_"],
])("the folder for %j is %j", (wanted, name) => {
  expect(new Folder().addFolder(wanted).addFile("1.jpg", EMPTY)).toBe(`${name}/1.jpg`);
});

test("equal names are numbered before the extension, whatever their case", () => {
  const folder = new Folder();
  const paths = ["a.pdf", "A.PDF", "a (2).pdf", "a.pdf"].map((name) => folder.addFile(name, EMPTY));
  expect(paths).toEqual(["a.pdf", "A (2).PDF", "a (2) (2).pdf", "a (3).pdf"]);
});

test("any names come out unique and acceptable to Windows", () => {
  const piece = fc.constantFrom(
    "a",
    "A",
    ".",
    " ",
    "/",
    "\\",
    "con",
    "?",
    "王".repeat(50),
    ".jpg",
    "\0",
  );
  const name = fc.oneof(fc.string({ unit: piece, maxLength: 4 }), fc.string({ unit: "grapheme" }));
  fc.assert(
    fc.property(fc.array(name, { maxLength: 30 }), (names) => {
      const folder = new Folder();
      const paths = names.map((wanted) => folder.addFile(wanted, EMPTY));
      expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(names.length);
      for (const path of paths) {
        expect(path).not.toMatch(/[<>:"/\\|?*\0]|[. ]$|^\.|^con *(\.|$)|^$/i);
        expect(Buffer.byteLength(path)).toBeLessThanOrEqual(255);
      }
    }),
  );
});
