import { useUpdateClass } from "../../hooks/account/useClasses";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useKitText } from "../../translations/kit";
import { ClassForm } from "./ClassForm";

export default function EditClassScreen({ navigation }: ScreenProps<"EditClass">) {
  const kit = useKitText();
  const schoolClass = useCurrentClass();
  const updateClass = useUpdateClass();
  return (
    <ClassForm
      details={schoolClass}
      action={kit("save")}
      onSave={async (_, { changes }) => {
        await updateClass.mutateAsync({ body: changes });
        navigation.goBack();
      }}
    />
  );
}
