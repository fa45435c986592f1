import { QueryView } from "../../components/feedback/QueryView";
import { useText, useUpdateText } from "../../hooks/yearbook/useTexts";
import type { ScreenProps } from "../../routes/types";
import { TextForm } from "./TextForm";

export default function EditTextScreen({ route, navigation }: ScreenProps<"EditText">) {
  const { id } = route.params;
  const updateText = useUpdateText();
  return (
    <QueryView query={useText(id)}>
      {(text) => (
        <TextForm
          text={text}
          onSave={async (_, { changes }) => {
            await updateText.mutateAsync({ params: { id }, body: changes });
            navigation.popTo("Text", { id });
          }}
        />
      )}
    </QueryView>
  );
}
