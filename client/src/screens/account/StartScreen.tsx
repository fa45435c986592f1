import { Screen } from "../../components/screen/Screen";
import { useMe } from "../../hooks/account/useSession";
import { useAccountText } from "../../translations/account";
import { Greeting } from "./Greeting";
import { NewClassRows } from "./NewClassRows";

export default function StartScreen() {
  const t = useAccountText();
  const me = useMe();
  return (
    <Screen centred>
      <Greeting title={t("start.title", { name: me.firstName })} text={t("start.text")} />
      <NewClassRows />
    </Screen>
  );
}
