import { positionSchema } from "@yearbook/common/schemas/prints";
import { QueryView } from "../../../components/feedback/QueryView";
import { useLettering } from "../../../hooks/prints/useLettering";
import type { ScreenProps } from "../../../routes/types";
import { WithPrints } from "../WithPrints";
import { PrintEditor } from "./PrintEditor";

export default function PrintEditorScreen({ route: { params } }: ScreenProps<"PrintEditor">) {
  const position = positionSchema.catch("front").parse(params.position);
  return (
    <QueryView query={useLettering()}>
      {(lettering) => (
        <WithPrints {...params}>
          {(printed) => <PrintEditor {...printed} {...{ position, lettering }} />}
        </WithPrints>
      )}
    </QueryView>
  );
}
