import { useCreateText } from "../../hooks/yearbook/useTexts";
import type { ScreenProps } from "../../routes/types";
import { TextForm } from "./TextForm";

export default function NewTextScreen({ navigation }: ScreenProps<"NewText">) {
  const createText = useCreateText();
  return (
    <TextForm
      onSave={async (body) => {
        await createText.mutateAsync({ body });
        navigation.popTo("Texts");
      }}
    />
  );
}
