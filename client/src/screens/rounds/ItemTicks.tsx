import { RowGroup } from "../../components/cards/RowGroup";
import { Toggle } from "../../components/inputs/Toggle";

interface Props {
  title: string;
  items: { id: string; name: string; detail: string }[];
  /** May hold ids of other lists, which stay. */
  ids: string[];
  onChange: (ids: string[]) => unknown;
}

export function ItemTicks({ title, items, ids, onChange }: Props) {
  if (items.length === 0) return null;
  return (
    <RowGroup title={title}>
      {items.map(({ id, name, detail }) => (
        <Toggle
          key={id}
          inset
          kind="checkbox"
          label={name}
          detail={detail}
          value={ids.includes(id)}
          onChange={(isOn) => onChange(isOn ? [...ids, id] : ids.filter((other) => other !== id))}
        />
      ))}
    </RowGroup>
  );
}
