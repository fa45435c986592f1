import { deleteMe, updateMe } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/backPrint";
import { removeMember, updateMember } from "@yearbook/common/endpoints/classes";
import { closeRound, reopenRound, setDeadline } from "@yearbook/common/endpoints/clothing";
import { getParticipation, updateParticipation } from "@yearbook/common/endpoints/orders";
import { getOverview } from "@yearbook/common/endpoints/printer";
import { checkPrinterPack, setPrint } from "@yearbook/common/endpoints/prints";
import { discardRound, startRound } from "@yearbook/common/endpoints/rounds";
import { DAY } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { exportOf } from "../exportFiles";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();

async function openList(people?: string[]) {
  const shop = await openShop(world, people);
  const { organiser } = shop;
  const list = (query?) => organiser.call(api.listNames, { query });
  const entry = async (name: string) => {
    const { items, omitted } = await list();
    return one([...items, ...omitted].find((each) => each.name === name));
  };
  return {
    ...shop,
    list,
    entry,
    // The organiser's own name is left out.
    names: async (query?) =>
      (await list(query)).items.filter((e) => e.userId !== organiser.userId).map((e) => e.name),
    omitted: async () => (await list()).omitted.map(({ name, omitted }) => `${name}: ${omitted}`),
    paste: (text: string, rest = {}) => organiser.call(api.addNames, { body: { text, ...rest } }),
    correct: async (from: string, name: string) =>
      organiser.call(api.correctName, { ...(await entry(from)), body: { name } }),
    strike: async (name: string) => organiser.call(api.strikeName, await entry(name)),
    style: (style) => organiser.call(api.setNameStyle, { body: { style } }),
    join: (name: string) => world.people.signIn(name, shop.inviteCode),
  };
}

const spell = (student, backPrintName) =>
  student.call(updateParticipation, { body: { backPrintName } });
const rename = (student, surname) => student.call(updateMe, { body: { surname } });

test("the list follows the class until closing, and again after reopening", async () => {
  const { organiser, students, names, omitted, join, list } = await openList();
  const [lena, ben, clara] = students;
  await rename(lena, "Meier");
  await organiser.call(removeMember, { params: { userId: clara.userId } });
  expect(await names()).toEqual(["Lena Meier", "Ben Zimmer"]);
  await organiser.call(updateMember, {
    params: { userId: clara.userId },
    body: { removed: false },
  });

  await organiser.call(closeRound);
  await rename(lena, "Schabernack");
  await ben.call(removeMember, { params: { userId: ben.userId } });
  const late = await join("Tom Adler");
  expect(await names()).toEqual(["Clara Kunz", "Lena Meier", "Ben Zimmer"]);
  expect(await omitted()).toEqual(["Tom Adler: late"]);
  expect((await list()).items.find(({ name }) => name === "Lena Meier")).toMatchObject({
    accountName: "Lena Schabernack",
    doubts: ["unlikeAccount"],
  });
  expect(await late.call(getParticipation)).toMatchObject({ backPrintName: null });

  await organiser.call(reopenRound);
  expect(await names()).toEqual(["Tom Adler", "Clara Kunz", "Lena Schabernack"]);
});

test("the deadline freezes the list by itself, before any job has run", async () => {
  const { students, deadline, names } = await openList(["Lena Müller"]);
  await world.setClock(deadline);
  await rename(students[0], "Meier");
  expect(await names()).toEqual(["Lena Müller"]);
});

test("an organiser puts a latecomer on, by their entry or by pasting the name", async () => {
  const { organiser, item, order, names, join, entry, paste, omitted } = await openList([]);
  await order(organiser);
  const params = { id: item.id, position: "back" };
  await organiser.call(setPrint, { params, body: { source: "names", layout: "block" } });
  await organiser.call(closeRound);
  await join("Tom Adler");
  await join("Mia Berg");
  const { items } = await organiser.call(checkPrinterPack);
  expect(items.find(({ code }) => code === "names_missing").details).toEqual({ count: 2 });
  await organiser.call(api.correctName, { ...(await entry("Tom Adler")), body: { omitted: null } });
  await paste("Berg, Mia");
  expect([await names(), await omitted()]).toEqual([["Tom Adler", "Mia Berg"], []]);
});

test("confirming or saving the default name does not freeze it", async () => {
  const { students, names } = await openList(["Lena Müller", "Ben Zimmer"]);
  const [lena, ben] = students;
  expect(await lena.call(getParticipation)).toMatchObject({ backPrintChosen: false });
  await spell(lena, "Leni");
  expect(await spell(lena, "Lena Müller")).toMatchObject({ backPrintChosen: true });
  await ben.call(updateParticipation, { body: { backPrintChosen: true } });
  await rename(lena, "Meier");
  await rename(ben, "Zeller");
  expect(await names()).toEqual(["Lena Meier", "Ben Zeller"]);
  expect(await ben.call(getParticipation)).toMatchObject({ backPrintChosen: true });
});

test("an insult is corrected or struck after closing, and its owner is told", async () => {
  const { organiser, students, names, correct, strike, omitted, clearMail } = await openList();
  const [lena, ben, clara] = students;
  await spell(lena, "Ben stinks");
  await organiser.call(closeRound);
  await clearMail();
  expect(await correct("Ben stinks", " Lena  Müller ")).toMatchObject({ name: "Lena Müller" });
  await strike("Ben Zimmer");
  await correct("Clara Kunz", "Clara Kunz");
  await world.runJobs();
  expect(world.mails.map(({ to, subject }) => [to, subject]).sort()).toEqual(
    [
      [lena.email, "Your name on the back print was changed"],
      [ben.email, "Your name was taken off the back print"],
    ].sort(),
  );
  expect([await names(), await omitted()]).toEqual([
    ["Clara Kunz", "Lena Müller"],
    ["Ben Zimmer: struck"],
  ]);
  expect((await ben.call(api.listNames)).omitted).toHaveLength(1);
  expect((await clara.call(api.listNames)).omitted).toEqual([]);
});

test("a student cannot undo a correction, until an organiser allows it", async () => {
  const { organiser, students, names, correct, entry } = await openList(["Lena Müller"]);
  const [lena] = students;
  await spell(lena, "Ben stinks");
  await correct("Ben stinks", "Lena Müller");
  for (const backPrintName of ["Ben stinks", null]) {
    const refusal = await lena.refusal(updateParticipation, { body: { backPrintName } });
    expect(refusal).toMatchObject({ status: 409, code: "name_locked" });
  }
  await rename(lena, "says Ben stinks");
  expect(await spell(lena, "Lena Müller")).toMatchObject({ backPrintLocked: true });
  expect(await names()).toEqual(["Lena Müller"]);
  expect((await world.takeMail(lena)).at(-1).text).toContain("tell an organiser");

  const body = { locked: false } as const;
  await organiser.call(api.correctName, { ...(await entry("Lena Müller")), body });
  expect(await spell(lena, "Leni")).toMatchObject({ backPrintName: "Leni" });
});

test("a struck name stays off, also in the next round, until it is put back", async () => {
  const { organiser, students, names, strike, entry } = await openList(["Lena Müller"]);
  const [lena] = students;
  await strike("Lena Müller");
  await organiser.call(closeRound);
  await organiser.call(startRound, { body: { name: "Shirts" } });
  await organiser.call(setDeadline, { body: { deadline: world.in(DAY) } });
  const refusal = await lena.refusal(updateParticipation, {
    body: { backPrintName: "Lena Müller" },
  });
  expect([refusal.code, await names()]).toEqual(["name_locked", []]);
  const body = { omitted: null };
  await organiser.call(api.correctName, { ...(await entry("Lena Müller")), body });
  expect(await spell(lena, "Leni")).toMatchObject({ backPrintName: "Leni" });
});

test("classmates cannot tell from the list who has ordered and confirmed", async () => {
  const { organiser, students } = await openList(["Lena Müller", "Ben Zimmer"]);
  const [lena, ben] = students;
  await lena.call(updateParticipation, { body: { backPrintChosen: true } });
  const confirmedFor = async (reader) =>
    (await reader.call(api.listNames)).items.filter(({ confirmed }) => confirmed).length;
  expect(await Promise.all([organiser, lena, ben].map(confirmedFor))).toEqual([1, 1, 0]);
});

test("a pasted list adds who is missing, and reports the rest", async () => {
  const { students, names, paste } = await openList();
  await spell(students[1], null);
  const text = `Abi 2027\n\nNr.\tName\tVorname\n1\tMüller\tLena\n2\tZimmer\tBen\n3\tKunz\tClara Marie\n4\tArnim\tMax von\n5\tArnim\tMax von`;
  expect(await paste(text)).toMatchObject({
    added: 1,
    skipped: [
      { row: 1, reason: "heading" },
      { row: 2, reason: "heading" },
      { row: 3, name: "Lena Müller", reason: "listed" },
      { row: 4, name: "Ben Zimmer", reason: "omitted" },
      { row: 5, name: "Clara Marie Kunz", reason: "similar" },
      { row: 7, name: "Max von Arnim", reason: "repeated" },
    ],
  });
  expect(await names()).toEqual(["Max von Arnim", "Clara Kunz", "Lena Müller"]);
  expect(await paste(text, { include: [4, 7] })).toMatchObject({ added: 2 });
  expect(await names()).toHaveLength(5);
});

test("columns in an unknown order add nothing until it is given", async () => {
  const { organiser, names, paste } = await openList([]);
  const refusal = (text) => organiser.refusal(api.addNames, { body: { text } });
  expect(await refusal("Werner\tOtto")).toMatchObject({ status: 400, code: "name_order_unclear" });
  expect(await refusal(" \n1.\n")).toMatchObject({ status: 400, code: "no_names_found" });
  expect(await refusal("a\n".repeat(4001))).toMatchObject({ status: 413 });
  await paste("Werner\tOtto", { order: "firstNameFirst" });
  expect(await names()).toEqual(["Werner Otto"]);
});

test("someone who was added and then joins is on the list once", async () => {
  const { organiser, names, paste, join, omitted } = await openList([]);
  await paste("Tom Adler\nMia Berg");
  await join("Tom Adler");
  await organiser.call(closeRound);
  const mia = await join("Mia Berg");
  expect([await names(), await omitted()]).toEqual([["Tom Adler", "Mia Berg"], []]);
  await mia.call(deleteMe);
  expect(await names()).toEqual(["Tom Adler"]);
});

test("a style shortens every name but nicknames and teachers, and keeps namesakes apart", async () => {
  const list = await openList(["Lena Müller", "Lena Meier", "Ben Zimmer", "Clara Kunz"]);
  const { organiser, students, names, style, correct, order } = list;
  await list.paste("Frau Dr. Albrecht");
  await spell(students[2], "Big B");
  await correct("Clara Kunz", "Klara Kunz");
  await style("initial");
  expect(await names()).toEqual(["Frau Dr. Albrecht", "Klara K.", "Lena Me.", "Lena Mü.", "Big B"]);
  await style("first");
  await correct("Lena Me.", "Lena Meier");
  const printed = ["Frau Dr. Albrecht", "Klara", "Lena Meier", "Lena", "Big B"];
  expect(await names()).toEqual(printed);
  expect(await students[0].call(getParticipation)).toMatchObject({ backPrintName: "Lena" });
  await order(organiser);
  await organiser.call(closeRound);
  const file = (await exportOf(organiser)).text("back-print-names.txt");
  expect(file.trim().split("\r\n")).toEqual((await list.list()).items.map(({ name }) => name));
  expect(await organiser.call(getOverview)).toMatchObject({ backPrintNames: 6 });
});

test("doubts last until an organiser has checked the name", async () => {
  const { organiser, students, list, entry } = await openList(["Lena Müller", "Ben Zimmer"]);
  const doubts = async () => (await list()).items.flatMap(({ doubts }) => doubts);
  await spell(students[1], "benny 🎉");
  expect(await doubts()).toEqual(["lowerCase", "emoji", "unlikeAccount"]);
  await organiser.call(api.correctName, { ...(await entry("benny 🎉")), body: { checked: true } });
  expect(await doubts()).toEqual([]);
  await spell(students[1], "LENA MUELLER");
  expect(await doubts()).toEqual(["double", "double", "upperCase", "unlikeAccount"]);
});

test("the next round starts from the last one's list, and leaves that as it was", async () => {
  const { organiser, names, paste, correct, strike, join, list, omitted } = await openList();
  await organiser.call(closeRound);
  const { roundId } = await list();
  await paste("Herr Adler");
  await correct("Lena Müller", "Leni");
  await strike("Ben Zimmer");
  await join("Mia Berg");
  const next = await organiser.call(startRound, { body: { name: "Shirts" } });
  expect(await names()).toEqual(["Herr Adler", "Mia Berg", "Clara Kunz", "Leni"]);
  await strike("Herr Adler");
  await join("Ole Voss");
  expect(await names({ roundId })).toEqual(["Herr Adler", "Clara Kunz", "Leni"]);
  await organiser.call(discardRound, one(next));
  expect(await omitted()).toEqual(["Mia Berg: late", "Ole Voss: late", "Ben Zimmer: struck"]);
});

test("the next sheet gives old and new names, but never a deleted account's", async () => {
  const list = await openList(["Lena Müller", "Ben Zimmer", "Xaver Quastl"]);
  const { organiser, students, order, paste, correct, strike } = list;
  const sheet = async () => (await exportOf(organiser)).pdf("printer-sheet.pdf");
  await order(organiser);
  await organiser.call(closeRound);
  await sheet();
  await correct("Xaver Quastl", "Xaverl Quastl");
  await strike("Ben Zimmer");
  await paste("Herr Adler");
  const second = await sheet();
  for (const change of [
    "changed",
    "was “Xaver Quastl”, now “Xaverl Quastl”",
    "was “Ben Zimmer”, now none",
    "was none, now “Herr Adler”",
  ]) {
    expect(second).toContain(`Names for the back print: ${change}`);
  }

  await students[2].call(deleteMe);
  expect((await organiser.call(getOverview)).changesSinceLastList.facts).toEqual([
    { kind: "backPrintNames", subject: null, from: null, to: null },
  ]);
  expect(await sheet()).toMatch(/Changes since list 2[^]*changed[^]*Herr Adler/);
  expect((await organiser.call(getOverview)).changesSinceLastList).toBeNull();
  expect(JSON.stringify(await world.dump())).not.toContain("Quastl");
});
