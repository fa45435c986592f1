import { mdiStoreOutline } from "@mdi/js";
import type { Sponsor, SponsorFields } from "@yearbook/common/schemas/sponsors";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { confirm } from "../../hooks/prompts/confirm";
import { leaveUnasked } from "../../hooks/forms/useLeaveGuard";
import { useChangeSponsor, useDeleteSponsor, useSponsors } from "../../hooks/yearbook/useSponsors";
import type { ScreenProps } from "../../routes/types";
import { useSponsorsText } from "../../translations/sponsors";
import { SponsorForm } from "./SponsorForm";

/** Sending only these keeps what another organiser has changed meanwhile. */
const changedFields = (before: SponsorFields, after: SponsorFields): Partial<SponsorFields> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => before[name as keyof SponsorFields] !== value),
  );

function SponsorEditor({ sponsor, onDone }: { sponsor: Sponsor; onDone: () => void }) {
  const t = useSponsorsText();
  const [opened] = useState(sponsor);
  const changing = useChangeSponsor();
  const deletion = useDeleteSponsor();
  const params = { id: sponsor.id };

  async function save(fields: SponsorFields) {
    await changing.mutateAsync({ params, body: changedFields(opened, fields) });
    onDone();
  }

  async function remove() {
    const question = t("delete", { name: sponsor.name, returnObjects: true });
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (await deletion.run({ params })) leaveUnasked(onDone);
  }

  return (
    <SponsorForm sponsor={opened} onSave={save}>
      <Button
        variant="destructive"
        label={t("delete.action")}
        busy={deletion.isPending}
        onPress={remove}
      />
    </SponsorForm>
  );
}

export default function SponsorScreen({ navigation, route }: ScreenProps<"Sponsor">) {
  const t = useSponsorsText();
  return (
    <QueryView query={useSponsors()}>
      {({ items }) => {
        const sponsor = items.find(({ id }) => id === route.params.id);
        if (!sponsor) return <EmptyState icon={mdiStoreOutline} title={t("gone")} />;
        return <SponsorEditor sponsor={sponsor} onDone={() => navigation.popTo("Sponsors")} />;
      }}
    </QueryView>
  );
}
