import { mdiClose, mdiMagnify } from "@mdi/js";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../icons/Icon";
import { TextBox } from "./TextBox";

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props) {
  const t = useKitText();
  return (
    <TextBox
      hideLabel
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon path={mdiMagnify} tone="muted" />}
      trailing={
        value !== "" && (
          <IconButton icon={mdiClose} label={t("clear")} onPress={() => onChange("")} />
        )
      }
    />
  );
}
