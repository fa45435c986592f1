/** "Müller", "Mueller" and "muller" fold to the same letters. */
const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/ı/g, "i")
    .replace(/([aou])e/g, "$1");

/** Those whose name holds every typed word, in any order. */
export function searchPeople<Person>(
  people: readonly Person[],
  typed: string,
  nameOf: (person: Person) => string,
): Person[] {
  const words = fold(typed).split(/\s+/);
  return people.filter((person) => {
    const name = fold(nameOf(person));
    return words.every((word) => name.includes(word));
  });
}
