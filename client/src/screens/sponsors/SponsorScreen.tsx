import { mdiStoreOutline } from "@mdi/js";
import type { Sponsor, SponsorFields } from "@yearbook/common/schemas/sponsors";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import type { Edit } from "../../hooks/forms/useEditForm";
import { confirm } from "../../hooks/prompts/confirm";
import { leaveUnasked } from "../../hooks/forms/useLeaveGuard";
import { useChangeSponsor, useDeleteSponsor, useSponsors } from "../../hooks/yearbook/useSponsors";
import type { ScreenProps } from "../../routes/types";
import { useSponsorsText } from "../../translations/sponsors";
import { SponsorForm } from "./SponsorForm";

function SponsorEditor({ sponsor, onDone }: { sponsor: Sponsor; onDone: () => void }) {
  const t = useSponsorsText();
  const changing = useChangeSponsor();
  const deletion = useDeleteSponsor();
  const params = { id: sponsor.id };

  async function save(_: SponsorFields, { changes }: Edit<SponsorFields>) {
    await changing.mutateAsync({ params, body: changes });
    onDone();
  }

  async function remove() {
    const question = t("delete", { name: sponsor.name, returnObjects: true });
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (await deletion.run({ params })) leaveUnasked(onDone);
  }

  return (
    <SponsorForm sponsor={sponsor} onSave={save}>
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
