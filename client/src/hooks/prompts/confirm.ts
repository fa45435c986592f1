import { useEffect } from "react";
import { Keyboard, Platform } from "react-native";
import { navigationRef } from "../../services/links/navigationRef";
import { createStore } from "../../services/storage/store";
import { useStore } from "../device/useStore";

interface Question {
  title: string;
  /** Names what will be lost. */
  message: string;
  /** A specific verb, never "OK". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { decide: (isConfirmed: boolean) => void };

const openQuestion = createStore<OpenQuestion | undefined>(undefined);

export function confirm(question: Question) {
  // On a small phone the keyboard would leave no room for the question.
  if (Platform.OS !== "web") Keyboard.dismiss();
  openQuestion.get()?.decide(false);
  return new Promise<boolean>((resolve) => {
    function decide(isConfirmed: boolean) {
      openQuestion.set(undefined);
      resolve(isConfirmed);
    }
    openQuestion.set({ ...question, decide });
  });
}

/** The question that waits for a decision. It lapses with the screen that asked it. */
export function useOpenQuestion() {
  const question = useStore(openQuestion);
  useEffect(() => {
    if (!question || !navigationRef.isReady()) return;
    const asker = navigationRef.getCurrentRoute()?.key;
    return navigationRef.addListener("state", () => {
      if (navigationRef.getCurrentRoute()?.key !== asker) question.decide(false);
    });
  }, [question]);
  return question;
}
