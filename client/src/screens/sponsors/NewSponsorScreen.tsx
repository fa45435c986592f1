import { useAddSponsor } from "../../hooks/yearbook/useSponsors";
import type { ScreenProps } from "../../routes/types";
import { SponsorForm } from "./SponsorForm";

export default function NewSponsorScreen({ navigation }: ScreenProps<"NewSponsor">) {
  const adding = useAddSponsor();
  return (
    <SponsorForm
      onSave={async (body) => {
        await adding.mutateAsync({ body });
        navigation.popTo("Sponsors");
      }}
    />
  );
}
