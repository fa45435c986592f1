import { useOpenQuestion } from "../../hooks/prompts/confirm";
import { useKitText } from "../../translations/kit";
import { Button } from "../buttons/Button";
import { Body } from "../text/Typography";
import { Dialog } from "./Dialog";

export function ConfirmHost() {
  const t = useKitText();
  const question = useOpenQuestion();
  if (!question) return null;

  const answer = (isConfirmed: boolean) => () => question.answer(isConfirmed);
  return (
    <Dialog
      title={question.title}
      onClose={answer(false)}
      footer={
        <>
          <Button
            label={question.action}
            variant={question.destructive ? "destructive" : "filled"}
            onPress={answer(true)}
          />
          <Button
            label={question.cancel ?? t("cancel")}
            variant="outlined"
            onPress={answer(false)}
          />
        </>
      }
    >
      <Body>{question.message}</Body>
    </Dialog>
  );
}
