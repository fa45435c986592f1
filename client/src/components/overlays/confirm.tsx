import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { navigationRef } from "../../routes/linking";
import { useKitText } from "../../translations/kit";
import { Button } from "../buttons/Button";
import { Body } from "../text/Typography";
import { Dialog } from "./Dialog";

interface Question {
  title: string;
  /** Names what will be lost. */
  message: string;
  /** A specific verb, never "OK". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { resolve: (isConfirmed: boolean) => void };

let show: ((question: OpenQuestion) => void) | undefined;

export function confirm(question: Question) {
  // On a small phone the keyboard would leave no room for the question.
  if (Platform.OS !== "web") Keyboard.dismiss();
  return new Promise<boolean>((resolve) => show?.({ ...question, resolve }));
}

export function ConfirmHost() {
  const t = useKitText();
  const [question, setQuestion] = useState<OpenQuestion>();
  useEffect(() => {
    show = setQuestion;
  }, []);
  // A browser's back button can take away the screen that asked.
  useEffect(() => {
    if (!question || !navigationRef.isReady()) return;
    const asker = navigationRef.getCurrentRoute()?.key;
    return navigationRef.addListener("state", () => {
      if (navigationRef.getCurrentRoute()?.key === asker) return;
      setQuestion(undefined);
      question.resolve(false);
    });
  }, [question]);
  if (!question) return null;

  const answer = (isConfirmed: boolean) => () => {
    setQuestion(undefined);
    question.resolve(isConfirmed);
  };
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
