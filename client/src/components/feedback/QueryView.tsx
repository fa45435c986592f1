import { mdiAlertOutline, mdiCloudOffOutline } from "@mdi/js";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { isOffline, isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { UnsavedFields, useUnsavedWithin } from "../../hooks/forms/unsavedFields";
import { useKitText } from "../../translations/kit";
import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";
import { Spinner } from "./Spinner";

/** The part of a query that the kit needs. */
export interface Loadable<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** What was loaded earlier stays on screen after a failure, unless it is gone or forbidden now. */
export function isShowable({ data, error }: Loadable): boolean {
  const isWithdrawn = isRefusal(error) && [403, 404].includes(error.refusal.status);
  return data !== undefined && !isWithdrawn;
}

interface FailureProps {
  error: unknown;
  offline?: boolean;
  onRetry: () => unknown;
}

export function LoadFailure({ error, offline = isOffline(error), onRetry }: FailureProps) {
  const t = useKitText();
  const errorText = useErrorText();
  const action = { label: t("retry"), variant: "outlined", onPress: onRetry } as const;
  return offline ? (
    <EmptyState
      icon={mdiCloudOffOutline}
      title={t("errors.offline")}
      text={t("errors.offlineHint")}
      action={action}
    />
  ) : (
    <EmptyState
      icon={mdiAlertOutline}
      title={t("errors.notLoaded")}
      text={errorText(error)}
      action={action}
    />
  );
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

function GoneNotice() {
  const t = useKitText();
  return (
    <View className="bg-canvas px-4 py-2">
      <Notice mood="warn" text={t("errors.goneWhileTyping")} />
    </View>
  );
}

/** A spinner, the failure with a retry, or the content. Typed text outlasts a record that goes. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  const { hasUnsaved, watchers } = useUnsavedWithin();
  const [wasKept, setWasKept] = useState(false);
  const isGone = query.data !== undefined && !isShowable(query);
  const isKept = isGone && (wasKept || hasUnsaved());
  if (isKept !== wasKept) setWasKept(isKept);
  if (isKept || isShowable(query)) {
    return (
      <UnsavedFields value={watchers}>
        {isKept && <GoneNotice />}
        {children(query.data as Data)}
      </UnsavedFields>
    );
  }
  if (query.error) return <LoadFailure error={query.error} onRetry={() => query.refetch()} />;
  return <Spinner />;
}
