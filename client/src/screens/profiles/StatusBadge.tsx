import { mdiCheck, mdiPencilOutline } from "@mdi/js";
import type { ProfileStatus } from "@yearbook/common/schemas/profiles";
import { Badge } from "../../components/feedback/Badge";
import { useProfilesText } from "../../translations/profiles";

export function StatusBadge({ status }: { status: ProfileStatus }) {
  const t = useProfilesText();
  return status === "submitted" ? (
    <Badge mood="success" icon={mdiCheck} label={t("submitted")} />
  ) : (
    <Badge icon={mdiPencilOutline} label={t("draft")} />
  );
}
