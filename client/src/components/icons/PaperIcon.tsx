import { Icon } from "./Icon";
import { NAMED_ICONS } from "./namedIcons";

interface Props {
  name: string;
  color: string;
  size: number;
}

/** Stands in for Paper's icon font (see metro.config.js), so its `icon` props take paths too. */
export default function PaperIcon({ name, color, size }: Props) {
  return <Icon path={NAMED_ICONS[name] ?? name} colour={color} size={size} />;
}
