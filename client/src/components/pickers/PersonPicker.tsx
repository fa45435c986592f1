import { mdiAccountOutline, mdiCheck } from "@mdi/js";
import type { Member } from "@yearbook/common/schemas/accounts";
import { useState } from "react";
import { FlatList } from "react-native";
import { useKitText } from "../../translations/kit";
import { Row } from "../cards/Row";
import { Avatar } from "../icons/Avatar";
import { Icon } from "../icons/Icon";
import { Labelled, type LabelProps } from "../inputs/Labelled";
import { SearchBox } from "../inputs/SearchBox";
import { Sheet } from "../overlays/Sheet";
import { Body } from "../text/Typography";
import { PickerButton } from "./PickerButton";
import { searchPeople } from "./searchPeople";

interface Choosing {
  people: readonly Pick<Member, "userId" | "distinctName">[];
  /** The chosen person's `userId`. */
  value?: string | null;
  onChange: (userId: string) => unknown;
}

/** The searchable list alone, for opening from a button of one's own. */
export function PersonSheet({
  title,
  people,
  value,
  onChange,
  onClose,
}: Choosing & { title: string; onClose: () => void }) {
  const t = useKitText();
  const [typed, setTyped] = useState("");
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox label={t("people.search")} value={typed} onChange={setTyped} />
      <FlatList
        className="-mx-4"
        data={searchPeople(people, typed, (person) => person.distinctName)}
        keyExtractor={(person) => person.userId}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Body tone="muted" className="p-4 text-center">
            {t("people.nobody")}
          </Body>
        }
        renderItem={({ item: { userId, distinctName } }) => (
          <Row
            label={distinctName}
            leading={<Avatar name={distinctName} />}
            trailing={userId === value ? <Icon path={mdiCheck} tone="success" /> : null}
            onPress={() => {
              onClose();
              onChange(userId);
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function PersonPicker({
  people,
  value,
  onChange,
  disabled,
  ...labels
}: Choosing & LabelProps & { disabled?: boolean }) {
  const t = useKitText();
  const [isOpen, setOpen] = useState(false);
  return (
    <Labelled {...labels}>
      <PickerButton
        label={labels.label}
        icon={mdiAccountOutline}
        value={people.find(({ userId }) => userId === value)?.distinctName}
        placeholder={t("people.choose")}
        error={labels.error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PersonSheet
          title={labels.label}
          onClose={() => setOpen(false)}
          {...{ people, value, onChange }}
        />
      )}
    </Labelled>
  );
}
