import { deviceTimeZone } from "@yearbook/common/rules/timeZones";
import { useCreateClass } from "../../hooks/account/useClasses";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { ClassForm } from "./ClassForm";

export default function CreateClassScreen({ navigation }: ScreenProps<"CreateClass">) {
  const t = useAccountText();
  const createClass = useCreateClass();
  return (
    <ClassForm
      action={t("schoolClass.create")}
      onSave={async (details) => {
        const timeZone = deviceTimeZone();
        await createClass.mutateAsync({ body: { ...details, timeZone } });
        navigation.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "Invitation" }] });
      }}
    />
  );
}
