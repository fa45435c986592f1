import { mdiAccountPlus, mdiCheckAll, mdiMagnify } from "@mdi/js";
import type { ListedName } from "@yearbook/common/schemas/backPrint";
import { useDeferredValue, useMemo, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { SearchBox } from "../../components/inputs/SearchBox";
import { searchPeople } from "../../components/pickers/searchPeople";
import { ListScreen } from "../../components/screen/ListScreen";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useNames } from "../../hooks/clothing/useNames";
import type { ScreenProps } from "../../routes/types";
import { useNamesText } from "../../translations/names";
import { ListHeader } from "./ListHeader";
import { NameRow } from "./NameRow";
import { NameSheet } from "./NameSheet";

const FILTERS = ["all", "doubtful", "omitted"] as const;
type Filter = (typeof FILTERS)[number];

const searchedBy = ({ name, surname, accountName }: ListedName) =>
  `${name} ${accountName ?? surname}`;

export default function NamesScreen({ navigation, route }: ScreenProps<"Names">) {
  const t = useNamesText();
  const { isOrganiser } = useCurrentClass();
  const query = useNames(route.params?.roundId);
  const list = query.data;
  const [filter, setFilter] = useState<Filter>("all");
  const [typed, setTyped] = useState("");
  const [opened, setOpened] = useState<ListedName>();
  const search = useDeferredValue(typed.trim());

  const groups = useMemo(() => {
    const { items = [], omitted = [] } = list ?? {};
    return { all: items, doubtful: items.filter(({ doubts }) => doubts.length > 0), omitted };
  }, [list]);
  const shown = useMemo(() => {
    // Someone who is looked for is found, with the reason, although they are not printed.
    const among = search && filter === "all" ? [...groups.all, ...groups.omitted] : groups[filter];
    return searchPeople(among, search, searchedBy);
  }, [groups, filter, search]);
  // A sheet keeps what was typed into it although its name has gone meanwhile.
  const edited =
    opened && ([...groups.all, ...groups.omitted].find(({ id }) => id === opened.id) ?? opened);

  const choices = FILTERS.filter((value) => isOrganiser || value !== "omitted").map((value) => ({
    value,
    label: `${t(`list.filters.${value}`)} · ${groups[value].length}`,
  }));
  return (
    <>
      <ListScreen
        query={query}
        items={shown}
        keyOf={({ id }) => id}
        renderItem={(listed) => (
          <NameRow listed={listed} onPress={isOrganiser ? () => setOpened(listed) : undefined} />
        )}
        pinned={
          list && (
            <>
              <SearchBox label={t("list.search")} value={typed} onChange={setTyped} />
              <ChoiceChips
                scroll
                hideLabel
                label={t("list.filter")}
                choices={choices}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        header={
          list &&
          filter === "all" &&
          !search && <ListHeader list={list} onShowOmitted={() => setFilter("omitted")} />
        }
        empty={
          search ? (
            <EmptyState icon={mdiMagnify} title={t("list.noMatch")} text={t("list.noMatchText")} />
          ) : (
            <EmptyState icon={mdiCheckAll} title={t(`list.empty.${filter}`)} />
          )
        }
        footer={
          isOrganiser && (
            <Button
              icon={mdiAccountPlus}
              label={t("list.add")}
              onPress={() => navigation.navigate("AddNames", route.params)}
            />
          )
        }
      />
      {edited && <NameSheet listed={edited} onClose={() => setOpened(undefined)} />}
    </>
  );
}
