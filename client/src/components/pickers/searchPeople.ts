import { foldWords } from "@yearbook/common/rules/mottos/fold";

/** Those whose name holds every typed word, in any order. */
export function searchPeople<Person>(
  people: readonly Person[],
  typed: string,
  nameOf: (person: Person) => string,
): Person[] {
  if (!typed) return [...people];
  const words = foldWords(typed).split(" ");
  return people.filter((person) => {
    const name = foldWords(nameOf(person));
    return words.every((word) => name.includes(word));
  });
}
