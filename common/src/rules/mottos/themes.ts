import type { Language } from "../../schemas/basics";
import { foldText, sameTextKey } from "./fold";

/** The tags that the app has words for. An operator may use any other tag too. */
export const THEMES = {
  party: { en: "Party & festivals", de: "Party & Festival" },
  film: { en: "Film & series", de: "Film & Serien" },
  games: { en: "Games", de: "Spiele" },
  travel: { en: "Travel", de: "Reisen" },
  music: { en: "Music", de: "Musik" },
  selfMockery: { en: "Self-mockery", de: "Selbstironie" },
  school: { en: "School life", de: "Schulalltag" },
  farewell: { en: "Farewell", de: "Abschied" },
  brands: { en: "Brands", de: "Marken" },
  mythology: { en: "Mythology", de: "Mythologie" },
  food: { en: "Food", de: "Essen" },
  sport: { en: "Sport", de: "Sport" },
  science: { en: "Science", de: "Wissenschaft" },
  tech: { en: "Tech & internet", de: "Technik & Internet" },
  freedom: { en: "Freedom", de: "Freiheit" },
  luxury: { en: "Luxury", de: "Luxus" },
  nature: { en: "Nature & animals", de: "Natur & Tiere" },
  history: { en: "History", de: "Geschichte" },
  literature: { en: "Literature", de: "Literatur" },
} satisfies Record<string, Record<Language, string>>;

export type Theme = keyof typeof THEMES;
export const THEME_KEYS = Object.keys(THEMES) as Theme[];

const THEME_BY_NAME = new Map(
  THEME_KEYS.flatMap((key) =>
    [key, foldText(key), foldText(THEMES[key].en), foldText(THEMES[key].de)].map(
      (name) => [name, key] as const,
    ),
  ),
);

/** The theme that a tag names, by its key or in either language. */
export const themeOf = (tag: string): Theme | undefined =>
  THEME_BY_NAME.get(tag) ?? THEME_BY_NAME.get(foldText(tag));

/** Equal for two spellings of one tag. */
export const tagKey = (tag: string): string => themeOf(tag) ?? sameTextKey(tag);

export function tagLabel(tag: string, language: Language): string {
  const theme = themeOf(tag);
  return theme ? THEMES[theme][language] : tag;
}

/** Keeps the first spelling of each tag. */
export const distinctTags = (tags: readonly string[]): string[] =>
  tags.filter((tag, at) => tags.findIndex((other) => tagKey(other) === tagKey(tag)) === at);

export const TAG_SEPARATOR = /[,;|\n]/;

/** Tags as a person lists them in one field or cell. */
export const parseTags = (text: string): string[] =>
  text
    .split(TAG_SEPARATOR)
    .map((tag) => themeOf(tag) ?? tag.trim())
    .filter(Boolean);
