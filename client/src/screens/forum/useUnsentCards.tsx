import { useState } from "react";
import { recallWrite, type Write } from "../../hooks/api/useWrites";
import { EditPostSheet } from "./EditPostSheet";
import { UnsentCard, wordsOf } from "./UnsentCard";

/** The cards go into a list. The sheet goes beside it, to outlast a card that is sent meanwhile. */
export function useUnsentCards(writes: Write[]) {
  const [edited, setEdited] = useState<Write>();
  const cards = writes.map((write) => (
    <UnsentCard key={write.id} write={write} onEdit={setEdited} />
  ));
  const sheet = edited && (
    <EditPostSheet
      words={wordsOf(edited)}
      onSave={(words) =>
        recallWrite(edited.id, { ...edited.args, body: { ...edited.args.body, ...words } })
      }
      onClose={() => setEdited(undefined)}
    />
  );
  return { cards, sheet };
}
