import {
  mdiCalendarBlank,
  mdiChevronLeft,
  mdiChevronRight,
  mdiClose,
  mdiMenuDown,
  mdiMenuUp,
  mdiPencilOutline,
} from "@mdi/js";

/** The icons that the calendar asks Paper for by name. */
export const CALENDAR_ICONS: Record<string, string> = {
  "calendar-blank": mdiCalendarBlank,
  "chevron-left": mdiChevronLeft,
  "chevron-right": mdiChevronRight,
  close: mdiClose,
  "menu-down": mdiMenuDown,
  "menu-up": mdiMenuUp,
  "pencil-outline": mdiPencilOutline,
};
