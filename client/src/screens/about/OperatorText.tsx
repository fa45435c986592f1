import { Card } from "../../components/cards/Card";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { Body } from "../../components/text/Typography";
import { useServiceInfo } from "../../hooks/api/useServiceInfo";
import { useAboutText } from "../../translations/about";

/** A legal text from the server's settings, or the plain word that there is none. */
export function OperatorText({ kind }: { kind: "imprint" | "privacy" | "terms" }) {
  const t = useAboutText();
  return (
    <QueryView query={useServiceInfo()}>
      {(service) =>
        service[kind] ? (
          <Card>
            <Body selectable>{service[kind]}</Body>
          </Card>
        ) : (
          <Notice text={t(`missing.${kind}`)} />
        )
      }
    </QueryView>
  );
}
