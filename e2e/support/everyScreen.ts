import { readdirSync } from "node:fs";
import { join } from "node:path";
import { listItems } from "@yearbook/common/endpoints/clothing";
import { listDesignVotes } from "@yearbook/common/endpoints/designVotes";
import { PATH_PARAM, type Access } from "@yearbook/common/endpoints/endpoint";
import { listThreads } from "@yearbook/common/endpoints/forum";
import { listIdeas } from "@yearbook/common/endpoints/ideas";
import { listAlbums, listTexts } from "@yearbook/common/endpoints/media";
import { searchMottos } from "@yearbook/common/endpoints/mottos";
import { listOrders } from "@yearbook/common/endpoints/orders";
import { listPolls } from "@yearbook/common/endpoints/polls";
import { listProfiles } from "@yearbook/common/endpoints/profiles";
import { listSponsors } from "@yearbook/common/endpoints/sponsors";
import type { Caller } from "../../server/src/standIn/caller";
import { fromClient } from "./fromClient";

const { ENTRANCE_PATHS, TAB_PATHS } = fromClient("routes/homePaths");
const { STACK_SCREENS } = fromClient("routes/stackScreens");

export interface Screen {
  name: string;
  path: string;
  access: Access;
}

export const SCREENS: Screen[] = [
  { name: "SignIn", path: ENTRANCE_PATHS.SignIn, access: "public" },
  ...Object.entries<string>(TAB_PATHS).map(([name, path]) => ({
    name,
    path,
    access: name === "Start" || name === "More" ? ("user" as const) : ("member" as const),
  })),
  ...Object.entries<Screen>(STACK_SCREENS).map(([name, { path, access }]) => ({
    name,
    path,
    access,
  })),
];

const TRANSLATIONS = join(import.meta.dirname, "../../client/src/translations");
const textsIn = (value: string | object): string[] =>
  typeof value === "string" ? [value] : Object.values(value).flatMap(textsIn);

/** Every word of the app's own texts and titles, in both languages. */
export const OWN_WORDS = textsIn([
  Object.values<{ title: object }>(STACK_SCREENS).map(({ title }) => title),
  readdirSync(TRANSLATIONS, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) => ["en", "de"].map((file) => fromClient(`translations/${name}/${file}`))),
]).flatMap((text) => text.match(/\p{L}+/gu) ?? []);

/** The screens that show nothing without a query. */
const QUERIES: Record<string, string> = {
  NewReport: "?kind=profile&id=any",
  HoodiePreview: "?text=ABI+Vegas&subline=Um+jeden+Punkt+gepokert",
};

const firstOf =
  (endpoint: any, isWanted?: (item: any, person: Caller) => boolean, field = "id") =>
  async (person: Caller): Promise<string | undefined> => {
    const { items } = (await person.call(endpoint)) as { items: any[] };
    return (items.find((item) => isWanted?.(item, person)) ?? items[0])?.[field];
  };

const hasPhotos = (album: any) => album.photoCount > 0;
const isOwn = (record: any, { userId }: Caller) => (record.userId ?? record.authorId) === userId;

/** Where an id comes from, by the word before it in the address. */
const IDS: Record<string, ReturnType<typeof firstOf>> = {
  albums: firstOf(listAlbums, hasPhotos),
  photos: firstOf(listAlbums, hasPhotos, "coverPhotoId"),
  items: firstOf(listItems),
  orders: firstOf(listOrders, isOwn),
  ideas: firstOf(listIdeas),
  mottos: firstOf(searchMottos),
  rankings: firstOf(listPolls, (poll) => poll.status === "open"),
  profiles: firstOf(listProfiles, (profile, person) => !isOwn(profile, person)),
  texts: firstOf(listTexts, isOwn),
  threads: firstOf(listThreads),
  votes: firstOf(listDesignVotes),
  prints: async () => "front",
  sponsors: firstOf(listSponsors),
};

/** The screen's address for this person; nothing if they have no record to show on it. */
export async function addressOf({ name, path }: Screen, person: Caller | null) {
  const parts = path.split("/");
  for (const [at, part] of parts.entries()) {
    if (!part.match(PATH_PARAM)) continue;
    const findId = IDS[parts[at - 1]!];
    if (!findId || !person) throw new Error(`Say in IDS where ${path} gets its ${part}.`);
    const id = await findId(person);
    if (!id) return undefined;
    parts[at] = id;
  }
  return parts.join("/") + (QUERIES[name] ?? "");
}
