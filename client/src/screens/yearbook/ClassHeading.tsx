import { View } from "react-native";
import { Body, Heading, Label } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useYearbookText } from "../../translations/yearbook";
import { YearbookCover } from "./YearbookCover";

export function ClassHeading({ members }: { members?: number }) {
  const t = useYearbookText();
  const { school, label, year } = useCurrentClass();
  return (
    <View className="flex-row items-center gap-3">
      <YearbookCover year={year} />
      <View className="flex-1">
        <Label tone="accent">{t("classOf", { year })}</Label>
        <Heading>{school}</Heading>
        <Body tone="muted">
          {members ? `${label} · ${t("members", { count: members })}` : label}
        </Body>
      </View>
    </View>
  );
}
