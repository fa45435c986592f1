import { mdiLockOutline } from "@mdi/js";
import { refusalText } from "@yearbook/common/refusals/refusal";
import type { ComponentType } from "react";
import { EmptyState } from "../components/feedback/EmptyState";
import { ErrorBoundary } from "../components/feedback/ErrorBoundary";
import { lazyComponent } from "../components/chunks/lazyComponent";
import { useSession } from "../hooks/account/useSession";
import { useLanguage } from "../translations/i18n";
import { useKitText } from "../translations/kit";
import { isOfClass, type StackScreen } from "./stackScreen";

const REASONS = {
  public: "not_signed_in",
  user: "not_signed_in",
  member: "not_a_member",
  organiser: "organisers_only",
  operator: "operators_only",
} as const;

/** Loads a screen for those who may see it, and starts it afresh in another class. */
export function guardedScreen({ access, load }: Pick<StackScreen, "access" | "load">) {
  const Content = lazyComponent(load as () => Promise<{ default: ComponentType<object> }>);

  return function Guarded(props: object) {
    const t = useKitText();
    const language = useLanguage();
    const { allowed, schoolClass } = useSession();
    if (allowed[access]) {
      return (
        <ErrorBoundary key={isOfClass({ access }) ? schoolClass?.id : undefined}>
          <Content {...props} />
        </ErrorBoundary>
      );
    }
    const reason = refusalText(REASONS[access], language);
    return <EmptyState icon={mdiLockOutline} title={t("errors.notAllowed")} text={reason} />;
  };
}
