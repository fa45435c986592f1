import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiMinusBox } from "@mdi/js";
import { CALENDAR_ICONS } from "./calendarIcons";
import { Icon } from "./Icon";

const NAMED_ICONS: Record<string, string> = {
  ...CALENDAR_ICONS,
  "checkbox-blank-outline": mdiCheckboxBlankOutline,
  "checkbox-marked": mdiCheckboxMarked,
  "minus-box": mdiMinusBox,
};

interface Props {
  name: string;
  color: string;
  size: number;
}

/** Stands in for Paper's icon font in both bundlers' settings, so its `icon` props take paths too. */
export default function PaperIcon({ name, color, size }: Props) {
  return <Icon path={NAMED_ICONS[name] ?? name} colour={color} size={size} />;
}
