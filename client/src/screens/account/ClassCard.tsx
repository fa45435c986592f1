import { mdiSchool } from "@mdi/js";
import type { SchoolClass } from "@yearbook/common/schemas/accounts";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { Body, Caption, Title } from "../../components/text/Typography";
import { useAccountText } from "../../translations/account";

type Props = PropsWithChildren<{
  schoolClass: Pick<SchoolClass, "school" | "year" | "label">;
  caption?: string;
}>;

export function ClassCard({ schoolClass: { school, year, label }, caption, children }: Props) {
  const t = useAccountText();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-canvas">
          <Icon path={mdiSchool} tone="accent" size={28} />
        </View>
        <View className="flex-1">
          {!!caption && <Caption>{caption}</Caption>}
          <Title>{school}</Title>
          <Body tone="muted">{t("schoolClass.name", { label, year })}</Body>
        </View>
      </View>
      {children}
    </Card>
  );
}
