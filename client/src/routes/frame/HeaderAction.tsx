import { useShownHeaderAction } from "../../hooks/screen/useHeaderAction";

/** The buttons that the screen below gave to `useHeaderAction`. */
export function HeaderAction() {
  return useShownHeaderAction();
}
