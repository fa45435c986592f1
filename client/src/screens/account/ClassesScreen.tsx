import { RowGroup } from "../../components/cards/RowGroup";
import { showToast } from "../../hooks/prompts/toast";
import { Toggle } from "../../components/inputs/Toggle";
import { Screen } from "../../components/screen/Screen";
import { switchClass } from "../../hooks/account/useClasses";
import { useMe, useSession } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { NewClassRows } from "./NewClassRows";

export default function ClassesScreen({ navigation }: ScreenProps<"Classes">) {
  const t = useAccountText();
  const { classes } = useMe();
  const currentId = useSession().schoolClass?.id;
  return (
    <Screen>
      {classes.length > 0 && (
        <RowGroup>
          {classes.map(({ id, school, label, year }) => (
            <Toggle
              key={id}
              inset
              kind="radio"
              label={school}
              detail={t("schoolClass.name", { label, year })}
              value={id === currentId}
              onChange={async () => {
                if (id === currentId) return;
                await switchClass(id);
                showToast(t("schoolClass.switched", { label }));
                navigation.popTo("Tabs", { screen: "Yearbook" });
              }}
            />
          ))}
        </RowGroup>
      )}
      <NewClassRows />
    </Screen>
  );
}
