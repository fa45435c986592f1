import fc from "fast-check";
import { expect, test } from "vitest";
import { reviseFields, type FieldHistory } from "./profileTemplate";

const edits = fc.array(fc.shuffledSubarray(["Name", "Dream", "Song", "Motto", "Crush"]));

test("through any edits, a question keeps one key that no other has", () => {
  fc.assert(
    fc.property(edits, (templates) => {
      let history: FieldHistory = { fields: [], retiredFields: [] };
      const keys = new Map<string, string>();
      let count = 0;
      for (const labels of templates) {
        const wanted = labels.map((label) => ({ label, type: "short" as const, required: false }));
        history = reviseFields(history, wanted, () => `key${count++}`);
        expect(history.fields.map(({ label }) => label)).toEqual(labels);
        for (const { label, key } of history.fields) {
          expect(key).toBe(keys.get(label) ?? key);
          keys.set(label, key);
        }
      }
      expect(new Set(keys.values()).size).toBe(keys.size);
    }),
  );
});
