import { BACK_PRINT_LIMITS } from "../../limits/backPrint";
import type { ListedName, NameOrder, PastedNames, SkipReason } from "../../schemas/backPrint";
import { filedUnder, fullName, type PersonName } from "../names";
import { evidentOrder } from "./nameOrder";
import { hasTitle, looseKey, looseWords, nameKey, splitName } from "./nameParts";
import { pastedRows, type PastedRow } from "./pastedRows";

type Known = Pick<ListedName, "id" | "name" | "firstName" | "surname" | "accountName" | "omitted">;

export interface PlannedRow extends PersonName {
  row: number;
  name: string;
  /** Why it is not added by itself. */
  reason: SkipReason | null;
  /** Who on the list it is, or is like. */
  match: Known | null;
  isAdded: boolean;
}

export interface PastePlan {
  rows: PlannedRow[];
  order: NameOrder;
  /** A row to ask about, unless a header names the columns. */
  example: string | null;
  /** The order is a guess, which someone has to confirm. */
  isAmbiguous: boolean;
}

/** Whether an organiser can have a row added that was skipped for this reason. */
export const canInclude = (reason: SkipReason): boolean =>
  reason !== "heading" && reason !== "tooLong";

/** "von Arnim Max": the first word is the surname, with the particles before it. */
function splitAfterSurname(name: string): PersonName {
  const [, ...firstNames] = filedUnder(name).split(" ");
  const firstName = firstNames.join(" ");
  return { firstName, surname: name.slice(0, name.length - firstName.length).trim() };
}

/** Registers file "von Arnim" as "Arnim, Max von". */
function withParticlesMoved({ firstName, surname }: PersonName): PersonName {
  const moved = splitName(`${firstName} _`);
  return { firstName: moved.firstName, surname: moved.surname.slice(0, -1) + surname };
}

function personIn({ parts: [left = "", right] }: PastedRow, order: NameOrder): PersonName {
  const isSurnameFirst = order === "surnameFirst";
  if (right === undefined) {
    return isSurnameFirst && !hasTitle(left) ? splitAfterSurname(left) : splitName(left);
  }
  const [surname, firstName] = isSurnameFirst ? [left, right] : [right, left];
  return withParticlesMoved({ firstName, surname });
}

const usualOrder = (form: PastedRow["form"]): NameOrder =>
  form === "plain" ? "firstNameFirst" : "surnameFirst";

/** Against the usual order, fewer signs than this are chance. */
const SIGNS_TO_ASK = 3;

/** The form that the order is about, and what the rows of that form show. */
function orderOf(rows: readonly PastedRow[], known: readonly Known[]) {
  const named = rows.filter(({ parts, isUnclear }) => parts.length > 0 && !isUnclear);
  const ofForm = (form: PastedRow["form"]) => named.filter((row) => row.form === form);
  const [form = "plain"] = (["headed", "columns", "comma", "plain"] as const)
    .filter((each) => ofForm(each).length > 0)
    .sort(
      (a, b) =>
        Number(b === "columns") - Number(a === "columns") || ofForm(b).length - ofForm(a).length,
    );
  const usual = usualOrder(form);
  if (form === "headed") return { form, order: usual, example: null, isAmbiguous: false };
  const pairs = ofForm(form).flatMap((row) => {
    const { firstName, surname } = splitName(row.parts[0]!);
    const [left, right] = form === "plain" ? [firstName, surname] : row.parts;
    return left && right ? [[left, right] as const] : [];
  });
  const example = pairs[0]?.join(form === "plain" ? " " : ", ") ?? null;
  const evident = evidentOrder(pairs, known);
  if (form === "columns") {
    return { form, order: evident?.order ?? usual, example, isAmbiguous: !evident };
  }
  const signsNeeded = Math.max(SIGNS_TO_ASK, pairs.length / 4);
  const isAmbiguous = !!evident && evident.order !== usual && evident.signs >= signsNeeded;
  return { form, order: isAmbiguous ? evident.order : usual, example, isAmbiguous };
}

/** "Anna Maria Schmidt" on a register is often "Anna Schmidt" in the app. */
const likeKeys = (person: PersonName) => [
  looseKey(fullName(person)),
  looseKey(`${looseWords(person.firstName)[0] ?? ""} ${person.surname}`),
];

/** Finds who a pasted name is. Each known person matches one row at most, so namesakes count. */
function matcherAmong(known: readonly Known[]) {
  const same = new Map<string, Known[]>();
  const alike = new Map<string, Known>();
  for (const person of known) {
    for (const key of new Set(
      [fullName(person), person.name, person.accountName ?? ""].map(nameKey),
    )) {
      same.set(key, [...(same.get(key) ?? []), person]);
    }
    for (const key of [...likeKeys(person), looseKey(person.name)]) alike.set(key, person);
  }
  const taken = new Set<Known>();
  const seen = new Set<string>();
  return (person: PersonName): Pick<PlannedRow, "reason" | "match"> => {
    const key = nameKey(fullName(person));
    const isRepeated = seen.has(key);
    seen.add(key);
    const match = same.get(key)?.find((each) => !taken.has(each));
    if (match) {
      taken.add(match);
      // Naming a latecomer is how they get on the list; a "no" has to be overruled.
      if (match.omitted === "late") return { reason: null, match };
      return { reason: match.omitted ? "omitted" : "listed", match };
    }
    if (isRepeated) return { reason: "repeated", match: null };
    const like = likeKeys(person).flatMap((each) => alike.get(each) ?? [])[0];
    return { reason: like ? "similar" : null, match: like ?? null };
  };
}

/** What adding a pasted list would do, row by row. The app shows it, and the server carries it out. */
export function planPaste(
  { text, order: chosen, include = [] }: Pick<PastedNames, "text" | "order" | "include">,
  known: readonly Known[],
): PastePlan {
  const pasted = pastedRows(text);
  const found = orderOf(pasted.rows, known);
  const given = chosen ?? (found.form === "plain" ? pasted.order : undefined);
  const order = given ?? found.order;
  const matchOf = matcherAmong(known);
  const included = new Set(include);

  function verdictOn(row: PastedRow, person: PersonName) {
    if (row.parts.length === 0) return { reason: "heading", match: null } as const;
    if (fullName(person).length > BACK_PRINT_LIMITS.nameLength) {
      return { reason: "tooLong", match: null } as const;
    }
    const verdict = matchOf(person);
    return row.isUnclear && !verdict.match ? { ...verdict, reason: "unclear" as const } : verdict;
  }

  const rows = pasted.rows.map((row, at): PlannedRow => {
    const isOrdered = row.form === found.form && row.form !== "headed";
    const person = personIn(row, isOrdered ? order : usualOrder(row.form));
    const { reason, match } = verdictOn(row, person);
    const isAdded = !reason || (canInclude(reason) && included.has(at + 1));
    return { row: at + 1, ...person, name: fullName(person) || row.text, reason, match, isAdded };
  });
  return { rows, order, example: found.example, isAmbiguous: found.isAmbiguous && !given };
}
