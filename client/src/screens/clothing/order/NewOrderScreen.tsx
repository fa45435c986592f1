import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useState } from "react";
import { Notice } from "../../../components/feedback/Notice";
import { showToast } from "../../../hooks/prompts/toast";
import { Screen } from "../../../components/screen/Screen";
import { useMyOrders, useOrderWrites, usePlaceOrder } from "../../../hooks/clothing/useOrders";
import { useOrdering } from "../../../hooks/clothing/useRound";
import { leaveUnasked } from "../../../hooks/forms/useLeaveGuard";
import { useCurrentClass } from "../../../hooks/account/useSession";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { hindranceOf } from "../offer";
import { WithItem } from "../WithItem";
import { describeOrder, useFormats } from "../useFormats";
import { OrderFields } from "./OrderFields";
import { OrderFooter } from "./OrderFooter";
import { RecipientFields, ownerOf, useRecipientForm } from "./RecipientFields";
import { awaitsOutcome, firstChoice, useOrderForm } from "./useOrderForm";

type Props = ScreenProps<"NewOrder">;

function NewOrder({ item, navigation, route }: Props & { item: ClothingItem }) {
  const t = useClothingText();
  const { money } = useFormats();
  const { isOrganiser } = useCurrentClass();
  const isOpen = useOrdering().phase === "open";
  const [start] = useState(() => firstChoice(item));
  const form = useOrderForm(item, start, isOpen);
  const hindrance = hindranceOf(item);
  const recipientForm = useRecipientForm((isOrganiser && route.params.whom) || "me");
  const placeOrder = usePlaceOrder();
  const writes = useOrderWrites(item.id);
  const earlier = useMyOrders().data?.filter(({ itemId }) => itemId === item.id) ?? [];
  const isFrozen = awaitsOutcome(form, writes);

  const submit = recipientForm.submit((recipient) =>
    form.submit(async (choice) => {
      const body = {
        ...choice,
        ...ownerOf(recipient),
        itemId: item.id,
        seenPriceCents: form.unitPriceCents(),
      };
      const line = describeOrder(choice, item.name);
      await placeOrder.mutateAsync({ body, about: line });
      showToast(t("order.placed", { line }));
      leaveUnasked(() => navigation.goBack());
    })(),
  );

  const missing =
    form.missing ??
    (recipientForm.getFieldState("userId", recipientForm.formState).invalid
      ? t("order.chooseMember")
      : undefined);
  const label = t("order.place", { sum: money(form.sumCents) });
  return (
    <Screen
      title={item.name}
      footer={
        <OrderFooter
          {...{ writes, label, missing }}
          hindrance={hindrance && t(`hindrances.${hindrance}`)}
          isBusy={isFrozen}
          error={placeOrder.error}
          onPress={submit}
        />
      }
    >
      {isOrganiser && <RecipientFields form={recipientForm} isFrozen={isFrozen} />}
      {earlier.length > 0 && !isFrozen && recipientForm.watch("whom") === "me" && (
        <Notice
          mood="success"
          text={t("order.already", {
            lines: earlier.map((order) => describeOrder(order)).join("; "),
          })}
        />
      )}
      <OrderFields {...form.fieldProps} isFrozen={isFrozen} />
    </Screen>
  );
}

export default function NewOrderScreen(props: Props) {
  return (
    <WithItem itemId={props.route.params.itemId}>
      {(item) => <NewOrder item={item} {...props} />}
    </WithItem>
  );
}
