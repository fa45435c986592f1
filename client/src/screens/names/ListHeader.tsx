import { useNavigation } from "@react-navigation/native";
import { NAME_STYLES, type NameList } from "@yearbook/common/schemas/backPrint";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Notice } from "../../components/feedback/Notice";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { Caption } from "../../components/text/Typography";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import { useSetNameStyle } from "../../hooks/clothing/useNames";
import { useNamesText } from "../../translations/names";

interface Props {
  list: NameList;
  onShowOmitted: () => void;
}

function ForOrganisers({ list: { roundId, style, omitted }, onShowOmitted }: Props) {
  const t = useNamesText();
  const setStyle = useSetNameStyle();
  const late = omitted.filter((each) => each.omitted === "late").length;
  return (
    <>
      {late > 0 && (
        <Notice mood="warn" text={t("list.late", { count: late })}>
          <Button compact variant="outlined" label={t("list.showLate")} onPress={onShowOmitted} />
        </Notice>
      )}
      <ChoiceChips
        label={t("style.label")}
        hint={style === "full" ? undefined : t("style.hint")}
        choices={NAME_STYLES.map((value) => ({ value, label: t(`style.${value}`) }))}
        value={setStyle.isPending ? setStyle.variables?.body.style : style}
        onChange={(chosen) => setStyle.run({ body: { roundId, style: chosen } })}
      />
    </>
  );
}

function ForStudents({ list: { items, frozen } }: Props) {
  const t = useNamesText();
  const navigation = useNavigation();
  const me = useMe();
  const own = items.find(({ userId }) => userId === me.id);
  return (
    <>
      <RowGroup>
        <Row
          label={t("own.yours")}
          detail={own?.name ?? t("own.notPrinted")}
          onPress={frozen ? undefined : () => navigation.navigate("BackPrint")}
        />
      </RowGroup>
      <Caption className="px-1">{t("list.hint")}</Caption>
    </>
  );
}

export function ListHeader(props: Props) {
  const t = useNamesText();
  const { isOrganiser } = useCurrentClass();
  return (
    <>
      {props.list.frozen && <Notice text={t("list.frozen")} />}
      {isOrganiser ? <ForOrganisers {...props} /> : <ForStudents {...props} />}
    </>
  );
}
