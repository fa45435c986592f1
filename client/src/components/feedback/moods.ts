import { mdiAlert, mdiCheckCircle, mdiInformation, mdiLightbulbOn } from "@mdi/js";

/** Red means "go ahead" in this app, so trouble is amber and always has an icon. */
export const MOODS = {
  info: { surface: "bg-raised", tone: "muted", icon: mdiInformation },
  warn: { surface: "bg-warn-soft", tone: "warn", icon: mdiAlert },
  success: { surface: "bg-success-soft", tone: "success", icon: mdiCheckCircle },
  idea: { surface: "bg-idea-soft", tone: "idea", icon: mdiLightbulbOn },
  accent: { surface: "bg-accent-soft", tone: "accent", icon: mdiInformation },
} as const;

export type Mood = keyof typeof MOODS;
