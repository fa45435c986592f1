import { mdiAlert } from "@mdi/js";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useKitText } from "../../translations/kit";
import { LineIcon } from "../icons/LineIcon";
import { Caption, Label } from "../text/Typography";

export interface LabelProps {
  label: string;
  /** Leaves the label to screen readers, where the place says it all. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

type Props = PropsWithChildren<LabelProps & { counter?: { used: number; limit: number } }>;

/** A label above any control, and its hint or error below. */
export function Labelled({ label, hideLabel, optional, hint, error, counter, children }: Props) {
  const t = useKitText();
  return (
    <View className="gap-1.5">
      {!hideLabel && <Label>{optional ? t("optional", { label }) : label}</Label>}
      {children}
      {!!(error || hint || counter) && (
        <View className="flex-row gap-1.5">
          {!!error && <LineIcon beside="caption" path={mdiAlert} tone="warn" />}
          {error ? (
            <Caption key="error" role="alert" tone="warn" className="flex-1 font-bold">
              {error}
            </Caption>
          ) : (
            <Caption className="flex-1">{hint}</Caption>
          )}
          {counter && (
            <Caption className="pl-2" tone={counter.used > counter.limit ? "warn" : "muted"}>
              {counter.used}/{counter.limit}
            </Caption>
          )}
        </View>
      )}
    </View>
  );
}
