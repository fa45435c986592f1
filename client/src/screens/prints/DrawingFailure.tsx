import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import type { Loadable } from "../../components/feedback/QueryView";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useKitText } from "../../translations/kit";
import { usePrintsText } from "../../translations/prints";

/** Without it, a garment whose print did not load would pass for a plain one. */
export function DrawingFailure({ query }: { query: Omit<Loadable, "data"> }) {
  const t = usePrintsText();
  const kit = useKitText();
  const errorText = useErrorText();
  return (
    <Notice mood="warn" title={t("notDrawn")} text={errorText(query.error)}>
      <Button compact variant="outlined" label={kit("retry")} onPress={() => query.refetch()} />
    </Notice>
  );
}
