import { Refusal } from "../../refusals/refusal";
import type { ClothingItem, ItemOption, OptionDraft } from "../../schemas/clothing";
import { PALETTE } from "./palette";
import { sortSizes, spellSize, standardRank } from "./sizes";

export const OPTION_KINDS = ["size", "colour"] as const;
export type OptionKind = (typeof OPTION_KINDS)[number];

export type ItemOptions = Pick<ClothingItem, "sizeOptions" | "colourOptions">;
export const optionsOf = (item: ItemOptions, kind: OptionKind) => item[`${kind}Options`];

const SPELLINGS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ß: "ss", gray: "grey" };

/** Equal for names that differ only in case, spacing or spelling. */
export function optionKey(kind: OptionKind, name: string): string {
  const rank = kind === "size" ? standardRank(name) : null;
  if (rank !== null) return `standard ${rank}`;
  return (
    name
      .toLowerCase()
      .replace(/\s/g, "")
      // A hyphen is spacing in "off-white", but "9-11" is not "911".
      .replace(/[-–](\d?)/g, (_, digit: string) => digit && `-${digit}`)
      .replace(/[äöüß]|gray/g, (letters) => SPELLINGS[letters] ?? letters)
  );
}

export function findOption<Option extends { name: string }>(
  kind: OptionKind,
  options: readonly Option[],
  name: string,
): Option | undefined {
  const exact = options.find((option) => option.name === name);
  if (exact) return exact;
  const key = optionKey(kind, name);
  return options.find((option) => optionKey(kind, option.name) === key);
}

/** The size or colour with this id, and which of the two it is. */
export function optionById(item: ItemOptions, id: string) {
  for (const kind of OPTION_KINDS) {
    const option = optionsOf(item, kind).find((candidate) => candidate.id === id);
    if (option) return { kind, option };
  }
}

function requireOption(item: ItemOptions, kind: OptionKind, name: string): ItemOption {
  const options = optionsOf(item, kind);
  const option = findOption(kind, options, name);
  if (!option) {
    const offered = options.map((other) => other.name).join(", ");
    throw new Refusal(`unknown_${kind}`, { name, offered });
  }
  return option;
}

/** The names of those that the printer cannot supply. */
export const unavailableAmong = (...options: (ItemOption | undefined)[]): string[] =>
  options.flatMap((option) => (option?.unavailable ? [option.name] : []));

/** The size and colour that an order may use under these names. */
export function requireOptions(item: ItemOptions, names: Record<OptionKind, string>) {
  const size = requireOption(item, "size", names.size);
  const colour = requireOption(item, "colour", names.colour);
  const [name, another] = unavailableAmong(size, colour);
  if (another) throw new Refusal("options_unavailable", { size: size.name, colour: colour.name });
  if (name) throw new Refusal("option_unavailable", { name });
  return { size, colour };
}

const PALETTE_BY_KEY = new Map(
  PALETTE.flatMap(({ swatch, en, de }) =>
    [en, de].map((name) => [optionKey("colour", name), swatch] as const),
  ),
);

export const paletteSwatch = (name: string): string | undefined =>
  PALETTE_BY_KEY.get(optionKey("colour", name));

/** Spelled and ordered as they are offered. Refuses two that are the same. */
export function tidyOptions(kind: OptionKind, given: readonly (string | OptionDraft)[]) {
  const byKey = new Map<string, OptionDraft>();
  for (const entry of given) {
    const draft = typeof entry === "string" ? { name: entry } : entry;
    const name = kind === "size" ? spellSize(draft.name) : draft.name;
    const key = optionKey(kind, name);
    const existing = byKey.get(key)?.name;
    if (existing) throw new Refusal("duplicate_option", { name, existing });
    byKey.set(key, { ...draft, name });
  }
  return kind === "size" ? sortSizes([...byKey.values()]) : [...byKey.values()];
}

/** A shade that came from the old name follows the new one; a shade that was picked stays. */
export function shadeOf({ name, swatch }: OptionDraft, before?: OptionDraft): string | null {
  if (before?.name === name) return swatch ?? before.swatch ?? paletteSwatch(name) ?? null;
  const picked = before && swatch === paletteSwatch(before.name) ? null : swatch;
  return picked ?? paletteSwatch(name) ?? swatch ?? before?.swatch ?? null;
}

/** An item's new list. Each entry continues the option with its id or, failing that, its name. */
export function reviseOptions(
  kind: OptionKind,
  current: readonly ItemOption[],
  given: readonly (string | OptionDraft)[],
  newId: () => string,
): ItemOption[] {
  const drafts = tidyOptions(kind, given);
  const unclaimed = new Set(current);
  const claim = (option?: ItemOption) => (option && unclaimed.delete(option) ? option : undefined);
  const byId = drafts.map((draft) => claim(current.find(({ id }) => id === draft.id)));

  return drafts.map((draft, index) => {
    const { name } = draft;
    const before = byId[index] ?? claim(findOption(kind, [...unclaimed], name));
    const surchargeCents = draft.surchargeCents ?? before?.surchargeCents;
    return {
      id: before?.id ?? newId(),
      name,
      swatch: kind === "colour" ? shadeOf(draft, before) : null,
      unavailable: before?.unavailable ?? false,
      ...(kind === "size" && surchargeCents ? { surchargeCents } : {}),
    };
  });
}
