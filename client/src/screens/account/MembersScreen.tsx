import { mdiAccountPlus, mdiAccountSearchOutline } from "@mdi/js";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { Member } from "@yearbook/common/schemas/accounts";
import { useMemo, useState } from "react";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Avatar } from "../../components/icons/Avatar";
import { SearchBox } from "../../components/inputs/SearchBox";
import { ListScreen } from "../../components/screen/ListScreen";
import { searchPeople } from "../../components/pickers/searchPeople";
import { ReportButton } from "../../components/reports/ReportButton";
import { Caption } from "../../components/text/Typography";
import { useMemberList } from "../../hooks/account/useClasses";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { useDateLocale } from "../../translations/dateLocale";
import { useKitText } from "../../translations/kit";
import { MemberSheet } from "./MemberSheet";

export default function MembersScreen({ navigation }: ScreenProps<"Members">) {
  const t = useAccountText();
  const kit = useKitText();
  const locale = useDateLocale();
  const me = useMe();
  const { isOrganiser, timeZone } = useCurrentClass();
  const list = useMemberList();
  const [typed, setTyped] = useState("");
  const [opened, setOpened] = useState<Member>();

  const { members, count, sharedNames } = useMemo(() => {
    const all = list.data?.items ?? [];
    const active = all.filter(({ removed }) => !removed);
    const numbered = active.filter((member) => member.distinctName !== member.displayName);
    return {
      members: [...active, ...all.filter(({ removed }) => removed)],
      count: active.length,
      sharedNames: new Set(numbered.map(({ displayName }) => displayName)),
    };
  }, [list.data]);

  function detailOf({ userId, displayName, role, removed, hasLeft, joinedAt }: Member) {
    const parts = [
      t(`members.${removed ? (hasLeft ? "left" : "removed") : role}`),
      userId === me.id && t("members.you"),
      sharedNames.has(displayName) &&
        t("members.joined", { date: formatInstant(joinedAt, timeZone, locale, "short") }),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (
    <>
      <ListScreen
        action={
          <IconButton
            icon={mdiAccountPlus}
            label={t("members.invite")}
            onPress={() => navigation.navigate("Invitation")}
          />
        }
        query={list}
        items={searchPeople(members, typed, (member) => member.distinctName)}
        keyOf={(member) => member.userId}
        pinned={<SearchBox label={kit("people.search")} value={typed} onChange={setTyped} />}
        header={list.data && <Caption>{t("members.count", { count })}</Caption>}
        empty={<EmptyState icon={mdiAccountSearchOutline} title={kit("people.nobody")} />}
        renderItem={(member) => (
          <Card flush surface={member.removed ? "raised" : "card"}>
            <Row
              leading={<Avatar name={member.distinctName} />}
              label={member.distinctName || t("members.unnamed")}
              detail={detailOf(member)}
              trailing={
                isOrganiser ? undefined : (
                  <ReportButton
                    kind="person"
                    id={member.userId}
                    by={member.userId}
                    about={member.distinctName}
                    tone="muted"
                  />
                )
              }
              onPress={isOrganiser ? () => setOpened(member) : undefined}
            />
          </Card>
        )}
      />
      {opened && (
        <MemberSheet
          member={opened}
          onReport={() =>
            navigation.navigate("NewReport", {
              kind: "person",
              id: opened.userId,
              by: opened.userId,
            })
          }
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
