import { useShownHeaderAction } from "../../hooks/app/useHeaderAction";

/** The buttons that the screen below gave to `useHeaderAction`. */
export function HeaderAction() {
  return useShownHeaderAction();
}
