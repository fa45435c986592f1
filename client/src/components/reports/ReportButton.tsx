import { mdiFlagOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ReportKind } from "@yearbook/common/schemas/reports";
import { useMe } from "../../hooks/account/useSession";
import type { ColourName } from "../../theme/theme";
import { useReportsText } from "../../translations/reports";
import { IconButton } from "../buttons/IconButton";

interface Props {
  kind: ReportKind;
  id: string;
  /** The author, or the person. Nothing shows for one's own. */
  by: string | null;
  /** Tells a screen reader which one is meant. */
  about: string;
  tone?: ColourName;
}

/** Leads to the screen for reporting this and for blocking its author. */
export function ReportButton({ kind, id, by, about, tone }: Props) {
  const t = useReportsText();
  const navigation = useNavigation();
  if (by === useMe().id) return null;
  // The app never says who added a quote, and an offer to block them would.
  const blockable = kind !== "quote" && by !== null && { by };
  return (
    <IconButton
      icon={mdiFlagOutline}
      tone={tone}
      label={t("reportThis", { about })}
      onPress={() => navigation.navigate("NewReport", { kind, id, ...blockable })}
    />
  );
}
