import {
  mdiCalendar,
  mdiCalendarBlank,
  mdiCheck,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClockOutline,
  mdiClose,
  mdiKeyboardOutline,
  mdiMagnify,
  mdiMenuDown,
  mdiPencil,
  mdiPencilOutline,
} from "@mdi/js";
import { Icon } from "./Icon";

/** The icons that Paper and its date picker ask for by name. */
const NAMED: Record<string, string> = {
  calendar: mdiCalendar,
  "calendar-blank": mdiCalendarBlank,
  check: mdiCheck,
  "checkbox-blank-outline": mdiCheckboxBlankOutline,
  "checkbox-marked": mdiCheckboxMarked,
  "chevron-down": mdiChevronDown,
  "chevron-left": mdiChevronLeft,
  "chevron-right": mdiChevronRight,
  "chevron-up": mdiChevronUp,
  "clock-outline": mdiClockOutline,
  close: mdiClose,
  "keyboard-outline": mdiKeyboardOutline,
  magnify: mdiMagnify,
  "menu-down": mdiMenuDown,
  pencil: mdiPencil,
  "pencil-outline": mdiPencilOutline,
};

interface Props {
  name: string;
  color: string;
  size: number;
}

/** Stands in for Paper's icon font (see metro.config.js), so its `icon` props take paths too. */
export default function PaperIcon({ name, color, size }: Props) {
  return <Icon path={NAMED[name] ?? name} colour={color} size={size} />;
}
