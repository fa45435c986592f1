import { guestSchema } from "@yearbook/common/schemas/orders";
import { View } from "react-native";
import { z } from "zod";
import { ChoiceField } from "../../../components/fields/ChoiceFields";
import { TextField } from "../../../components/fields/TextField";
import { useField } from "../../../components/fields/useField";
import { PersonPicker } from "../../../components/pickers/PersonPicker";
import { useForm } from "../../../hooks/forms/useForm";
import { useMembers } from "../../../hooks/account/useMembers";
import { useMe } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";

const recipientSchema = z.discriminatedUnion("whom", [
  z.object({ whom: z.literal("me") }),
  z.object({ whom: z.literal("member"), userId: z.string() }),
  z.object({ whom: z.literal("guest"), guest: guestSchema }),
]);
const WHOM = ["me", "member", "guest"] as const;

export const useRecipientForm = (whom: (typeof WHOM)[number]) =>
  useForm(recipientSchema, { whom }, { guard: false });

type Recipient = z.output<typeof recipientSchema>;

/** The fields of a new order that name its owner. */
export function ownerOf(recipient: Recipient) {
  if (recipient.whom === "member") return { userId: recipient.userId };
  return recipient.whom === "guest" ? { guest: recipient.guest } : {};
}

type Props = { form: ReturnType<typeof useRecipientForm>; isFrozen: boolean };

function MemberField({ form, isFrozen }: Props) {
  const t = useClothingText();
  const me = useMe();
  const people = useMembers().data?.items.filter(({ userId }) => userId !== me.id) ?? [];
  const { value, onChange, error } = useField<string, z.input<typeof recipientSchema>, Recipient>({
    form,
    name: "userId",
  });
  return (
    <PersonPicker
      label={t("order.member")}
      disabled={isFrozen}
      {...{ people, value, onChange, error }}
    />
  );
}

/** Lets an organiser order for a classmate or a guest. */
export function RecipientFields({ form, isFrozen }: Props) {
  const t = useClothingText();
  const chosen = form.watch("whom");
  const choices = WHOM.map((whom) => ({
    value: whom,
    label: t(`order.whom.${whom}`),
    disabled: isFrozen && whom !== chosen,
  }));
  const nameBox = {
    form,
    autoCapitalize: "words",
    autoComplete: "off",
    readOnly: isFrozen,
  } as const;
  return (
    <View className="gap-3">
      <ChoiceField form={form} name="whom" label={t("order.for")} choices={choices} />
      {chosen === "member" && <MemberField {...{ form, isFrozen }} />}
      {chosen === "guest" && (
        <>
          <TextField
            {...nameBox}
            optional
            name="guest.firstName"
            label={t("order.guestFirstName")}
          />
          <TextField {...nameBox} name="guest.surname" label={t("order.guestSurname")} />
        </>
      )}
    </View>
  );
}
