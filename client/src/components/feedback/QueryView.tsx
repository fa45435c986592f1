import { mdiAlertOutline, mdiCloudOffOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { isOffline, isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useKitText } from "../../translations/kit";
import { EmptyState } from "./EmptyState";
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

/** A spinner, the failure with a retry, or the content. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  if (isShowable(query)) return children(query.data as Data);
  if (query.error) return <LoadFailure error={query.error} onRetry={() => query.refetch()} />;
  return <Spinner />;
}
