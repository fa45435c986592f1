import { mdiAlertOutline } from "@mdi/js";
import { Component, type PropsWithChildren } from "react";
import { reportCrash } from "../../hooks/device/crashReports";
import { useKitText } from "../../translations/kit";
import { EmptyState } from "./EmptyState";

function Crashed({ onRetry }: { onRetry: () => void }) {
  const t = useKitText();
  return (
    <EmptyState
      icon={mdiAlertOutline}
      title={t("errors.crashed")}
      text={t("errors.crashedHint")}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}

/** Around one screen it leaves the header and the tabs working, so there is a way back. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
