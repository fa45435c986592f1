import { useScreenLink } from "../../hooks/screen/useScreenLink";
import { MORE_LINKS } from "./moreLinks";

export type LinkGroup = keyof typeof MORE_LINKS;

/** The links of a group that this person may open. */
export function useMoreLinks(group: LinkGroup) {
  const linkTo = useScreenLink();
  return MORE_LINKS[group]
    .map((link) => ({ ...link, ...linkTo(link.screen) }))
    .filter(({ isAllowed }) => isAllowed);
}
