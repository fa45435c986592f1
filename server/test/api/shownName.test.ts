import { expect, test } from "vitest";
import { nameLookup, shownName } from "../../src/models/members";
import { startWorld } from "../world";

const world = await startWorld();

test("one author's name is numbered among namesakes as in a list", async () => {
  const pairs = [
    ["Lena Müller", "LENA MÜLLER"],
    ["İrem Öz", "İrem öz"],
    ["Олена Шевченко", "олена шевченко"],
    ["A_b 100%\\", "a_B 100%\\"],
    ["Anna Maria Roth", { firstName: "Anna Maria", surname: "Roth" }],
  ];
  const { classId, students } = await world.people.newClass([...pairs.flat(), "Lena Möller"]);
  const inList = await nameLookup(world.db, classId);
  const alone = await Promise.all(students.map((one) => shownName(world.db, classId, one.userId)));

  expect(alone).toEqual(students.map(({ userId }) => inList(userId)));
  expect(alone.filter((name) => name?.endsWith(" (2)"))).toHaveLength(pairs.length);
  expect(await shownName(world.db, classId, "gone")).toBeNull();
});
