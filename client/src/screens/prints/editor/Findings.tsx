import { useNavigation } from "@react-navigation/native";
import { PRINT_LIMITS } from "@yearbook/common/limits/prints";
import { findingText } from "@yearbook/common/rules/prints/findings";
import type { Finding } from "@yearbook/common/schemas/prints";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import { useLanguage } from "../../../translations/i18n";
import { usePrintsText } from "../../../translations/prints";
import type { PrintForm } from "./usePrintForm";

type Place = "top" | "width" | "ink";

const PLACES: Partial<Record<Finding["code"], Place>> = {
  picture_coarse: "width",
  print_oversize: "width",
  type_small: "width",
  ink_faint: "ink",
  shade_unknown: "ink",
};

interface Props {
  form: PrintForm;
  findings: Finding[];
  roundId?: string;
  /** A doubt stands beside the field that it is about. */
  at: Place;
}

/** What to change, with a button that does it where the finding names a way. */
export function Findings({ form, findings, roundId, at }: Props) {
  const t = usePrintsText();
  const language = useLanguage();
  const navigation = useNavigation();

  function remedyOf({ code, details }: Finding) {
    if (code === "print_needs_names" || code === "name_too_tall")
      return { label: t("namesList"), onPress: () => navigation.navigate("Names", { roundId }) };
    const widthMm = Number(details.widthMm);
    const isBlock = code === "names_need_block";
    const namesWidth = isBlock || code === "names_need_width" || code === "picture_coarse";
    if (!namesWidth || widthMm < PRINT_LIMITS.leastWidthMm) return undefined;
    return {
      label: t(isBlock ? "editor.useBlock" : "editor.useWidth", { widthMm }),
      onPress() {
        form.setValue("widthMm", widthMm, { shouldDirty: true });
        if (isBlock) form.setValue("layout", "block", { shouldDirty: true });
      },
    };
  }

  return findings
    .filter(({ code }) => (PLACES[code] ?? "top") === at)
    .map((finding) => {
      const remedy = remedyOf(finding);
      return (
        <Notice key={finding.code} mood="warn" text={findingText(finding, language)}>
          {remedy && <Button compact variant="outlined" {...remedy} />}
        </Notice>
      );
    });
}
