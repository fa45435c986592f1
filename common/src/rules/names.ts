export interface PersonName {
  firstName: string;
  surname: string;
}

// Made on first use: loading its tables would hold up the app's first screen.
let dictionaryOrder: Intl.Collator | undefined;

const LEADING_PARTICLES =
  /^(?:(?:von|vom|van|de|del|della|den|der|des|di|da|das|do|dos|du|la|le|zu|zum|zur|ten|ter|te|und|af|av|al|el|bin|ben|'t) |[dl]['’]|[ae]l-)+(?=.)/;

export const filedUnder = (surname: string) => surname.replace(LEADING_PARTICLES, "");

export const compareText = (a: string, b: string): number =>
  (dictionaryOrder ??= new Intl.Collator("de", { numeric: true })).compare(a, b);

/** By surname, then first name, in German dictionary order: "von Arnim" files under A. */
export function compareNames(a: PersonName, b: PersonName): number {
  return (
    compareText(filedUnder(a.surname), filedUnder(b.surname)) ||
    compareText(a.firstName, b.firstName) ||
    compareText(a.surname, b.surname)
  );
}

export const fullName = (name: PersonName): string => `${name.firstName} ${name.surname}`.trim();

/** "Lena Müller (2)" for the second of that name to join a class. */
export const withNamesakeNumber = (name: string, namesakeNumber: number): string =>
  namesakeNumber > 1 ? `${name} (${namesakeNumber})` : name;

/** Numbers the people who share a name in the order given: 1 for the first, and for a unique name. */
export function numberNamesakes<Person extends PersonName>(
  people: readonly Person[],
): (Person & { namesakeNumber: number })[] {
  const seen = new Map<string, number>();
  return people.map((person) => {
    const key = fullName(person).toLowerCase();
    const namesakeNumber = key ? (seen.get(key) ?? 0) + 1 : 1;
    seen.set(key, namesakeNumber);
    return { namesakeNumber, ...person };
  });
}
