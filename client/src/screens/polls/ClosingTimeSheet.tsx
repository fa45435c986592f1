import { closingTimeSchema } from "@yearbook/common/schemas/polls";
import { z } from "zod";
import { DateTimeField } from "../../components/fields/DateFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { Sheet } from "../../components/overlays/Sheet";
import { Body } from "../../components/text/Typography";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { useClassTime } from "../../hooks/account/useClassTime";
import { useCurrentClass } from "../../hooks/account/useSession";
import { usePollsText } from "../../translations/polls";

const schema = z.object({ closesAt: closingTimeSchema });

interface Props {
  title: string;
  text: string;
  action: string;
  closesAt?: string | null;
  /** Its failure shows in the sheet. */
  onSubmit: (body: z.output<typeof schema>) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a vote's optional closing time, when opening it or later. */
export function ClosingTimeSheet({
  title,
  text,
  action,
  closesAt = null,
  onSubmit,
  onClose,
}: Props) {
  const t = usePollsText();
  const { timeZone } = useCurrentClass();
  const when = useClassTime();
  const label = t("ballot.closingTime");
  const form = useEditForm(
    schema,
    { closesAt },
    {
      guard: false,
      fields: { closesAt: { label, show: (instant) => (instant ? when(instant) : "") } },
    },
  );
  const close = useWhileShown(onClose);
  const submit = form.submit((_, { whole }) => onSubmit(whole).then(close));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={action} onPress={submit} />}
    >
      <Body>{text}</Body>
      <DateTimeField optional form={form} name="closesAt" label={label} timeZone={timeZone} />
    </Sheet>
  );
}
