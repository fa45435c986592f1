import { mdiHeart, mdiHeartOutline } from "@mdi/js";
import { useKitText } from "../../translations/kit";
import { Icon } from "../icons/Icon";
import { Label } from "../text/Typography";
import { Touchable } from "./Touchable";

interface Props {
  /** Names what is liked, as in "Like: ABI Vegas". The count is added to it. */
  label: string;
  liked: boolean;
  count: number;
  onToggle: (liked: boolean) => unknown;
  tone?: "accent" | "idea";
}

export function LikeToggle({ label, liked, count, onToggle, tone = "accent" }: Props) {
  const t = useKitText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      aria-label={t("likes", { label, count })}
      onPress={() => onToggle(!liked)}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-2"
    >
      <Icon path={liked ? mdiHeart : mdiHeartOutline} tone={liked ? tone : "muted"} />
      <Label tone={liked ? tone : "muted"}>{count}</Label>
    </Touchable>
  );
}
