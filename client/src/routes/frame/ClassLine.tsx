import { Caption } from "../../components/text/Typography";
import { useSession } from "../../hooks/account/useSession";

/** Tells someone who is in several classes which one the screen is about. */
export function ClassLine() {
  const { user, schoolClass } = useSession();
  if (!schoolClass || user?.classes.length === 1) return null;
  return (
    <Caption numberOfLines={1} className="w-full max-w-2xl self-center px-4 pb-1">
      {`${schoolClass.label} · ${schoolClass.year} · ${schoolClass.school}`}
    </Caption>
  );
}
