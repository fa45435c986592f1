import { act, renderHook } from "@testing-library/react-native";
import { useSteadyRows } from "./useSteadyRows";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A row is a letter, and its case is its content. */
function listOf(letters: string, sortedBy?: string) {
  const keyOf = (row: string) => row.toLowerCase();
  let props = { items: [...letters], source: {}, sortedBy, keyOf };
  const { result, rerender } = renderHook(useSteadyRows<string>, { initialProps: props });
  const change = (changes) => rerender((props = { ...props, ...changes }));
  return {
    change,
    load: (fresh: string) => change({ items: [...fresh], source: {} }),
    touch: () => act(() => result.current.hold()),
    wait: () => act(() => jest.runAllTimers()),
    rows: () => result.current.rows?.join(""),
  };
}

test("under a finger rows get their new content and a further page, and move later", () => {
  const list = listOf("abc");
  list.touch();
  list.load("xCaz");
  expect(list.rows()).toBe("abCz");
  list.wait();
  expect(list.rows()).toBe("xCaz");
});

test("one's own filter shows at once", () => {
  const list = listOf("abc");
  list.touch();
  list.change({ items: ["c"] });
  expect(list.rows()).toBe("c");
});

test("a sorted list follows until it is touched, then keeps its order until sorted anew", () => {
  const list = listOf("abc", "likes");
  list.load("bac");
  expect(list.rows()).toBe("bac");
  list.touch();
  list.wait();
  list.load("cxb");
  expect(list.rows()).toBe("bxc");
  list.change({ sortedBy: "newest" });
  expect(list.rows()).toBe("cxb");
});
