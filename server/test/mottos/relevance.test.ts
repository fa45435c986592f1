import { filterHits } from "@yearbook/common/rules/mottos/filter";
import { mottoSearch } from "@yearbook/common/rules/mottos/search";
import { forClass } from "@yearbook/common/rules/mottos/year";
import { expect, test } from "vitest";
import { SHIPPED_MOTTOS } from "../../src/controllers/mottos/shipped";
// For each query, a motto that was model-labelled as fitting, or null where none was.
import TOPICS from "./topicQueries.json";

test("nine topic queries in ten have a fitting motto among the first five", () => {
  const search = mottoSearch(SHIPPED_MOTTOS.map((motto) => forClass(motto, { year: 2027 })));
  const queries = Object.entries(TOPICS).flatMap(([language, topics]: any) =>
    Object.entries(topics).map(([query, fitting]) => ({ language, query, fitting })),
  );
  const missed = queries.filter(({ language, query, fitting }) => {
    const firstFive = filterHits(search(query), { language }).hits.slice(0, 5);
    return !firstFive.some(({ motto }) => motto.id === fitting);
  });
  expect(queries.length).toBeGreaterThanOrEqual(200);
  expect(missed.length / queries.length, String(missed.map(({ query }) => query))).toBeLessThan(
    0.1,
  );
});
