import { guestSchema, type NamedOrder } from "@yearbook/common/schemas/orders";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { TextField } from "../../../components/fields/TextField";
import { Sheet } from "../../../components/overlays/Sheet";
import { Body } from "../../../components/text/Typography";
import { useRenameGuest } from "../../../hooks/clothing/useOrders";
import { useForm } from "../../../hooks/forms/useForm";
import { useWhileShown } from "../../../hooks/screen/useWhileShown";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";

export type Guest = NonNullable<NamedOrder["guest"]> & { id: string };

export function GuestSheet({ guest, onClose }: { guest: Guest; onClose: () => void }) {
  const t = useClothingText();
  const kit = useKitText();
  const rename = useRenameGuest();
  const close = useWhileShown(onClose);
  const { id, ...name } = guest;
  const form = useForm(guestSchema, name, { guard: false });
  const save = form.submit(async (body) => {
    await rename.mutateAsync({ params: { id }, body });
    close();
  });
  const nameBox = { form, autoCapitalize: "words", autoComplete: "off" } as const;
  return (
    <Sheet
      title={t("allOrders.correctName")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      <Body>{t("allOrders.correctNameIntro")}</Body>
      <TextField {...nameBox} optional name="firstName" label={t("order.guestFirstName")} />
      <TextField {...nameBox} name="surname" label={t("order.guestSurname")} />
    </Sheet>
  );
}
