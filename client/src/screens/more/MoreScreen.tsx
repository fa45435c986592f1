import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Screen } from "../../components/screen/Screen";
import { useSession } from "../../hooks/account/useSession";
import { useAccountText } from "../../translations/account";
import { Version } from "../about/Version";
import { MORE_LINKS } from "./moreLinks";
import { useMoreLinks, type LinkGroup } from "./useMoreLinks";

const GROUPS = Object.keys(MORE_LINKS) as LinkGroup[];

function Links({ group }: { group: LinkGroup }) {
  const t = useAccountText();
  const { schoolClass } = useSession();
  const links = useMoreLinks(group);
  if (links.length === 0) return null;
  const title = t(`more.${group}`);
  return (
    <RowGroup
      title={group === "schoolClass" && schoolClass ? `${title} · ${schoolClass.label}` : title}
    >
      {links.map(({ screen, icon, label, open }) => (
        <Row key={screen} icon={icon} label={label} onPress={open} />
      ))}
    </RowGroup>
  );
}

export default function MoreScreen() {
  return (
    <Screen>
      {GROUPS.map((group) => (
        <Links key={group} group={group} />
      ))}
      <Version />
    </Screen>
  );
}
