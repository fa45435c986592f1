import {
  mdiAirplaneTakeoff,
  mdiBagPersonal,
  mdiBird,
  mdiBookOpenPageVariant,
  mdiCastle,
  mdiDiamondStone,
  mdiEmoticonWink,
  mdiFlask,
  mdiGamepadVariant,
  mdiHandWave,
  mdiLaptop,
  mdiLeaf,
  mdiLightningBolt,
  mdiMovieOpen,
  mdiMusic,
  mdiPartyPopper,
  mdiPizza,
  mdiStarFourPoints,
  mdiTag,
  mdiTrophy,
} from "@mdi/js";
import { themeOf, type Theme } from "@yearbook/common/rules/mottos/themes";
import { POSTER_COLOURS } from "../../theme/posterColours";

const ICONS: Record<Theme | "other", string> = {
  film: mdiMovieOpen,
  games: mdiGamepadVariant,
  travel: mdiAirplaneTakeoff,
  music: mdiMusic,
  selfMockery: mdiEmoticonWink,
  mythology: mdiLightningBolt,
  food: mdiPizza,
  sport: mdiTrophy,
  science: mdiFlask,
  tech: mdiLaptop,
  freedom: mdiBird,
  luxury: mdiDiamondStone,
  nature: mdiLeaf,
  history: mdiCastle,
  literature: mdiBookOpenPageVariant,
  party: mdiPartyPopper,
  school: mdiBagPersonal,
  farewell: mdiHandWave,
  brands: mdiTag,
  other: mdiStarFourPoints,
};

/** The icon and colour of the first of these tags that is a theme. */
export function themeLook(tags: readonly string[]) {
  const theme = tags.map(themeOf).find(Boolean) ?? "other";
  return { icon: ICONS[theme], colour: POSTER_COLOURS.grounds[theme] };
}
