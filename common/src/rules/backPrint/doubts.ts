import type { NameDoubt } from "../../schemas/backPrint";
import { countBy, looseKey } from "./nameParts";

interface Proofread {
  /** As printed. */
  name: string;
  /** Before the style shortened it. */
  whole: string;
  accountName: string | null;
}

const EMOJI = /\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|\u20e3/u;

// Georgian has no capitals in names, though Unicode counts its letters as lower case.
const isLowerCase = (name: string) =>
  /(?![\u10d0-\u10ff])\p{Ll}/u.test(name) && !/\p{Lu}/u.test(name);
const isUpperCase = (name: string) =>
  name.split(" ").some((word) => /\p{Lu}{3}/u.test(word) && !/^[IVX]+$/.test(word)) ||
  (/\p{Lu}{2}/u.test(name) && !/\p{Ll}/u.test(name));

/** For each printed name, what a proofreader should look at. */
export function doubtsAboutNames(names: readonly Proofread[]): NameDoubt[][] {
  const bearers = countBy(names, ({ whole }) => looseKey(whole));
  return names.map(({ name, whole, accountName }) => {
    const key = looseKey(whole);
    const found: Record<NameDoubt, boolean> = {
      double: bearers.get(key)! > 1,
      lowerCase: isLowerCase(name),
      upperCase: isUpperCase(name),
      emoji: EMOJI.test(name),
      unlikeAccount: accountName !== null && looseKey(accountName) !== key,
    };
    return (Object.keys(found) as NameDoubt[]).filter((doubt) => found[doubt]);
  });
}
