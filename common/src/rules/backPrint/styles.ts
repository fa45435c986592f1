import type { NameStyle } from "../../schemas/backPrint";
import { filedUnder, fullName, type PersonName } from "../names";
import { hasTitle, looseWords, nameKey, splitName } from "./nameParts";

export interface SpelledName extends PersonName {
  /** What someone typed in place of the person's name. */
  spelling: string | null;
  /** It was typed while a short style was on, so it is short already. */
  verbatim: 0 | 1;
}

/** The parts that a style may shorten. A nickname has none. */
function partsOf(person: SpelledName): PersonName | null {
  const { spelling, surname } = person;
  if (spelling === null) return person;
  if (person.verbatim) return null;
  if (surname && spelling.endsWith(` ${surname}`)) {
    return { firstName: spelling.slice(0, -surname.length - 1), surname };
  }
  const own = looseWords(fullName(person));
  return looseWords(spelling).some((word) => own.includes(word)) ? splitName(spelling) : null;
}

/** "von A.", "von Ar.", "von Arn.". Scripts without capitals have no initials. */
function abbreviations(surname: string): string[] {
  const stem = filedUnder(surname);
  const particles = surname.slice(0, -stem.length);
  const letters = /^(?:[\p{Lu}\p{Ll}]\p{M}*)+/u.exec(stem)?.[0].match(/\P{M}\p{M}*/gu) ?? [];
  return [1, 2, 3]
    .filter((length) => length <= letters.length)
    .map((length) => `${particles}${letters.slice(0, length).join("")}.`)
    .filter((short) => short.length < surname.length || short.length === particles.length + 2);
}

/** From the style's own form to the whole name. */
function formsOf(person: SpelledName, style: NameStyle): string[] {
  const whole = person.spelling ?? fullName(person);
  const parts = style === "full" || hasTitle(whole) ? null : partsOf(person);
  if (!parts?.firstName || !parts.surname) return [whole];
  const { firstName, surname } = parts;
  const shortened = abbreviations(surname).map((short) => `${firstName} ${short}`);
  return [...(style === "first" ? [firstName] : []), ...shortened, whole];
}

/** Each name in the style. Different people who would look alike get more of their surname. */
export function styledNames(people: readonly SpelledName[], style: NameStyle): string[] {
  const ladders = people.map((person) => formsOf(person, style));
  for (let isSettled = style === "full"; !isSettled;) {
    const bearers = new Map<string, Set<string>>();
    for (const forms of ladders) {
      const key = nameKey(forms[0]!);
      bearers.set(key, (bearers.get(key) ?? new Set<string>()).add(nameKey(forms.at(-1)!)));
    }
    const clashing = ladders.filter(
      (forms) => forms.length > 1 && bearers.get(nameKey(forms[0]!))!.size > 1,
    );
    for (const forms of clashing) forms.shift();
    isSettled = clashing.length === 0;
  }
  return ladders.map((forms) => forms[0]!);
}
