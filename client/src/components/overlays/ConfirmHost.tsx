import { useOpenQuestion } from "../../hooks/prompts/confirm";
import { useKitText } from "../../translations/kit";
import { Button } from "../buttons/Button";
import { Body } from "../text/Typography";
import { Dialog } from "./Dialog";

export function ConfirmHost() {
  const t = useKitText();
  const question = useOpenQuestion();
  if (!question) return null;

  const decide = (isConfirmed: boolean) => () => question.decide(isConfirmed);
  return (
    <Dialog
      title={question.title}
      onClose={decide(false)}
      footer={
        <>
          <Button
            label={question.action}
            variant={question.destructive ? "destructive" : "filled"}
            onPress={decide(true)}
          />
          <Button
            label={question.cancel ?? t("cancel")}
            variant="outlined"
            onPress={decide(false)}
          />
        </>
      }
    >
      <Body>{question.message}</Body>
    </Dialog>
  );
}
