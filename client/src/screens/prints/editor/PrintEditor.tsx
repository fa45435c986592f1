import { useNavigation } from "@react-navigation/native";
import { isDark } from "@yearbook/common/rules/prints/clothPaints";
import { positionsOf, type Position } from "@yearbook/common/rules/prints/positions";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import { PRINT_SOURCES, type Lettering } from "@yearbook/common/schemas/prints";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
import { ChoiceField, MultiChoiceField } from "../../../components/fields/ChoiceFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Screen } from "../../../components/screen/Screen";
import { useCollection } from "../../../hooks/clothing/useCollection";
import { leaveUnasked } from "../../../hooks/forms/useLeaveGuard";
import { usePrintFile } from "../../../hooks/prints/usePrintFile";
import { useItemParams, useRemovePrint, useSetPrint } from "../../../hooks/prints/usePrints";
import { confirm } from "../../../hooks/prompts/confirm";
import { useIsTyping } from "../../../hooks/screen/useIsTyping";
import { useKitText } from "../../../translations/kit";
import { usePrintsText } from "../../../translations/prints";
import { colourToShow } from "../../clothing/colourToShow";
import { DrawingFailure } from "../DrawingFailure";
import type { Printed } from "../WithPrints";
import { FileField } from "./FileField";
import { Findings } from "./Findings";
import { InkField } from "./InkField";
import { Preview } from "./Preview";
import { useDraft } from "./useDraft";
import { usePrintForm, type Draft } from "./usePrintForm";
import { WidthField } from "./WidthField";
import { MottoFields, NamesFields } from "./WordFields";

const inkOf = ({ swatch }: ItemOption) => (swatch && !isDark(swatch) ? "inkOnLight" : "ink");

type Props = Printed & { position: Position; lettering: Lettering };

export function PrintEditor({ item, prints, position, lettering }: Props) {
  const t = usePrintsText();
  const kit = useKitText();
  const navigation = useNavigation();
  const isTyping = useIsTyping();
  const setPrint = useSetPrint();
  const removePrint = useRemovePrint();
  const { roundId } = useItemParams(item);
  const { data: items = [] } = useCollection(roundId);
  const others = items.filter(
    ({ id, garment }) => id !== item.id && positionsOf(garment).includes(position),
  );
  const saved = prints.find((print) => print.position === position);
  const beside = prints.filter((print) => print !== saved);
  const form = usePrintForm({ position, saved, beside, lettering, others });
  const draft = useDraft(form.watch() as Draft, { item, position, saved, beside, others });
  const { print, preview, findings } = draft;
  const [colourId, showColour] = useState<string>();
  const colour = colourToShow(item, colourId);

  const uploads = { picture: usePrintFile("picture"), original: usePrintFile("original") };

  const params = { id: item.id, position };
  const about = `${item.name} · ${t(`positions.${position}`)}`;
  const save = form.submit(async ({ picture, original, ...values }, { whole }) => {
    const body = {
      ...values,
      ink: print.ink,
      inkOnLight: print.inkOnLight,
      pictureId: picture?.id ?? null,
      originalId: original?.id ?? null,
      ...(saved && { seen: whole.seen }),
    };
    await setPrint.mutateAsync({ params, body, about });
    navigation.goBack();
  });

  async function remove() {
    const question = { title: t("editor.removeTitle"), action: t("editor.remove") };
    const message = t("editor.removeText", { item: item.name });
    if (!(await confirm({ ...question, message, destructive: true }))) return;
    if (await removePrint.run({ params, about })) leaveUnasked(() => navigation.goBack());
  }

  function inkField(name: "ink" | "inkOnLight") {
    const isFor = (each?: ItemOption) => each && inkOf(each) === name;
    if (print.source === "picture" || !draft.colours.some(isFor)) return null;
    return (
      <InkField
        {...{ form, name }}
        label={t(name === "ink" ? "editor.inkOnDark" : "editor.inkOnLight")}
        otherwise={print[name] ?? print.ink}
        onChoose={() => isFor(colour) || showColour(item.colourOptions.find(isFor)?.id)}
      />
    );
  }

  return (
    <Screen
      title={t(`positions.${position}`)}
      pinned={
        !isTyping && (
          <Preview
            {...{ item, print, beside, colour }}
            onColour={showColour}
            isBehind={preview.isBehind}
            findings={findings.length}
          />
        )
      }
      footer={
        <SubmitButton
          form={form}
          label={kit("save")}
          disabled={uploads.picture.isBusy || uploads.original.isBusy}
          onPress={save}
        />
      }
    >
      <ChoiceField
        hideLabel
        form={form}
        name="source"
        label={t("editor.source")}
        choices={PRINT_SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
      />
      {!!preview.error && <DrawingFailure query={preview} />}
      <Findings at="top" {...{ form, findings, roundId }} />
      {print.source === "motto" && <MottoFields form={form} isNewest={!roundId} />}
      {print.source === "names" && <NamesFields form={form} />}
      {print.source === "picture" && (
        <FileField form={form} kind="picture" upload={uploads.picture} />
      )}
      <WidthField form={form} widthMm={print.widthMm} heightMm={draft.heightMm} />
      <Findings at="width" {...{ form, findings }} />
      {print.source === "picture" && (
        <FileField form={form} kind="original" upload={uploads.original} />
      )}
      {inkField("ink")}
      {inkField("inkOnLight")}
      <Findings at="ink" {...{ form, findings }} />
      {others.length > 0 && (
        <MultiChoiceField
          form={form}
          name="alsoOn"
          label={t("editor.alsoOn")}
          hint={t("editor.alsoOnHint")}
          choices={others.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {saved && (
        <Button
          variant="destructive"
          label={t("editor.remove")}
          busy={removePrint.isPending}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
