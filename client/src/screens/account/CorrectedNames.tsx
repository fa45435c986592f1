import { Notice } from "../../components/feedback/Notice";
import { useMe } from "../../hooks/account/useSession";
import { useAccountText } from "../../translations/account";

/** Says where the person's own name has no effect. */
export function CorrectedNames() {
  const t = useAccountText();
  // A user that an earlier release saved on this device has no such list.
  const { classes, correctedNames = [] } = useMe();
  return classes.map(({ id, label }) => {
    const name = correctedNames.find(({ classId }) => classId === id)?.name;
    return name ? <Notice key={id} text={t("settings.corrected", { label, name })} /> : null;
  });
}
