import { useEffect, useEffectEvent } from "react";
import { userStore } from "../../services/account/session";
import { useCurrentClass } from "../account/useSession";

/** Runs when a screen closes because the person is no longer in its class. */
export function useOnRemoval(listener: () => unknown) {
  const classId = useCurrentClass().id;
  const onClose = useEffectEvent(() => {
    if (userStore.get()?.classes.every(({ id }) => id !== classId)) listener();
  });
  useEffect(() => () => onClose(), []);
}
