import {
  mdiAccountBoxMultiple,
  mdiFormatQuoteOpen,
  mdiStore,
  mdiImageMultiple,
  mdiPodium,
  mdiTextBox,
} from "@mdi/js";
import type { YearbookProgress } from "@yearbook/common/schemas/yearbook";
import { useMoney } from "../../hooks/account/useMoney";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useYearbookText } from "../../translations/yearbook";

const TILES = [
  { name: "rankings", screen: "Polls", icon: mdiPodium },
  { name: "profiles", screen: "Profiles", icon: mdiAccountBoxMultiple },
  { name: "quotes", screen: "Quotes", icon: mdiFormatQuoteOpen },
  { name: "texts", screen: "Texts", icon: mdiTextBox },
  { name: "albums", screen: "Albums", icon: mdiImageMultiple },
  { name: "sponsors", screen: "Sponsors", icon: mdiStore },
] as const;

interface Status {
  detail?: string;
  /** From 0 to 1, where there is a whole to complete. */
  share?: number;
  /** What waits for this person. */
  toDo?: string;
}

type Texts = ReturnType<typeof useYearbookText>;

function rankingsStatus(t: Texts, { rankings }: YearbookProgress, isOrganiser: boolean): Status {
  const { open, voted, closed } = rankings;
  if (open > 0) {
    const toDo = voted < open ? t("rankings.toDo") : undefined;
    return { detail: t("rankings.voted", { voted, count: open }), share: voted / open, toDo };
  }
  // Only organisers see the results.
  if (closed > 0)
    return { detail: t(`rankings.${isOrganiser ? "results" : "closed"}`, { count: closed }) };
  return { detail: t(isOrganiser ? "rankings.first" : "rankings.none") };
}

/** The tiles that this person sees. They open their screens also before the counts have loaded. */
export function useTiles(progress: YearbookProgress | undefined) {
  const t = useYearbookText();
  const money = useMoney();
  const { isOrganiser } = useCurrentClass();

  function statusOf(name: (typeof TILES)[number]["name"], progress: YearbookProgress): Status {
    const { members, profiles, albums, sponsors } = progress;
    switch (name) {
      case "rankings":
        return rankingsStatus(t, progress, isOrganiser);
      case "profiles":
        if (!profiles.hasQuestions) {
          return { detail: t(isOrganiser ? "profiles.first" : "profiles.none") };
        }
        return {
          detail: t("profiles.done", { submitted: profiles.submitted, count: members }),
          share: profiles.submitted / members,
          toDo: profiles.ownSubmitted ? undefined : t("profiles.toDo"),
        };
      case "quotes":
      case "texts": {
        const count = progress[name];
        return { detail: count ? t(`${name}.count`, { count }) : t(`${name}.first`) };
      }
      case "albums": {
        const counts = [t("albums.count", albums), t("albums.photos", { count: albums.photos })];
        // Without the sponsors beside it, this tile is wide enough for one line.
        return {
          detail: albums.count ? counts.join(isOrganiser ? "\n" : " · ") : t("albums.first"),
        };
      }
      case "sponsors": {
        if (!sponsors?.count) return { detail: t("sponsors.first") };
        const amount = money(sponsors.totalCents);
        return { detail: t("sponsors.count", { amount, count: sponsors.count }) };
      }
    }
  }

  return TILES.filter(({ name }) => isOrganiser || name !== "sponsors").map((tile) => ({
    ...tile,
    title: t(`${tile.name}.title`),
    ...(progress && statusOf(tile.name, progress)),
  }));
}
