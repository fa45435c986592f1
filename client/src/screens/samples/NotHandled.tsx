import { mdiPackageVariantRemove } from "@mdi/js";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useSamplesText } from "../../translations/samples";

export function NotHandled() {
  const t = useSamplesText();
  return (
    <EmptyState
      icon={mdiPackageVariantRemove}
      title={t("notHandledTitle")}
      text={t("notHandled")}
    />
  );
}
