import { mdiStoreOutline, mdiPlus } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { isShowable } from "../../components/feedback/QueryView";
import { ListScreen } from "../../components/screen/ListScreen";
import { useSponsors } from "../../hooks/yearbook/useSponsors";
import type { ScreenProps } from "../../routes/types";
import { useSponsorsText } from "../../translations/sponsors";
import { SponsorCard } from "./SponsorCard";
import { SponsorSummary } from "./SponsorSummary";

export default function SponsorsScreen({ navigation }: ScreenProps<"Sponsors">) {
  const t = useSponsorsText();
  const query = useSponsors();
  const totals = isShowable(query) && query.data?.items.length ? query.data.totals : undefined;
  const add = () => navigation.navigate("NewSponsor");
  return (
    <ListScreen
      query={query}
      items={query.data?.items}
      keyOf={({ id }) => id}
      header={totals && <SponsorSummary {...totals} />}
      renderItem={(sponsor) => (
        <SponsorCard
          sponsor={sponsor}
          onPress={() => navigation.navigate("Sponsor", { id: sponsor.id })}
        />
      )}
      empty={
        <EmptyState
          icon={mdiStoreOutline}
          title={t("empty.title")}
          text={t("empty.text")}
          action={{ label: t("empty.action"), onPress: add }}
        />
      }
      footer={totals && <Button icon={mdiPlus} label={t("add")} onPress={add} />}
    />
  );
}
