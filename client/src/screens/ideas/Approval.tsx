import { mdiCheck, mdiEyeOff } from "@mdi/js";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { useMarkIdea } from "../../hooks/mottos/useIdeas";
import { useIdeasText } from "../../translations/ideas";

/** An organiser's verdict on an idea that awaits one. */
export function Approval({ idea: { id, text, subline, awaitsApproval, hidden } }: { idea: Idea }) {
  const t = useIdeasText();
  const mark = useMarkIdea();
  if (!awaitsApproval || hidden) return null;
  const params = { id };
  // `seen` refuses it if the author has changed the words meanwhile.
  const approval = { awaitsApproval: false, seen: { text, subline } } as const;
  return (
    <View className="flex-row flex-wrap gap-2 px-3 pb-3">
      <Button
        compact
        variant="outlined"
        className="grow"
        icon={mdiCheck}
        label={t("approval.approve")}
        aria-label={`${t("approval.approve")}: ${text}`}
        onPress={() => mark.run({ params, body: approval })}
      />
      <Button
        compact
        variant="outlined"
        className="grow"
        icon={mdiEyeOff}
        label={t("approval.hide")}
        aria-label={`${t("approval.hide")}: ${text}`}
        onPress={() => mark.run({ params, body: { hidden: true } })}
      />
    </View>
  );
}
