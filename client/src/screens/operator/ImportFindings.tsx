import type { ImportPreview } from "@yearbook/common/schemas/mottos";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useOperatorText } from "../../translations/operator";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Badge } from "../../components/feedback/Badge";
import { Notice } from "../../components/feedback/Notice";
import { Body, Caption, Label } from "../../components/text/Typography";

const KINDS = { wrong: "warn", added: "success", changed: "idea", unchanged: "info" } as const;

const Finding = ({ children }: PropsWithChildren) => (
  <View className="gap-1 px-4 py-3">{children}</View>
);

const Cells = ({ cells }: Pick<ImportPreview["added"][number], "cells">) =>
  cells.map(({ column, text }, at) => (
    <Caption key={at}>{column ? `${column}: ${text}` : text}</Caption>
  ));

/** What a file would add and change, and what is wrong with it. */
export function ImportFindings({ preview }: { preview: ImportPreview }) {
  const t = useOperatorText();
  const { counts, added, changed, wrong, ignoredColumns } = preview;
  const unlisted = (kind: "added" | "changed" | "wrong") => {
    const count = counts[kind] - preview[kind].length;
    return count > 0 && <Row label={t("import.more", { count })} />;
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {(Object.keys(KINDS) as (keyof typeof KINDS)[]).map((kind) => (
          <Badge
            key={kind}
            mood={counts[kind] > 0 ? KINDS[kind] : "info"}
            label={`${t(`import.${kind}`)}: ${counts[kind]}`}
          />
        ))}
      </View>
      {preview.looksLikePeople && <Notice mood="warn" text={t("import.people")} />}
      {counts.wrong > 0 && <Notice mood="warn" text={t("import.fixFirst")} />}
      {counts.wrong + counts.added + counts.changed === 0 && <Notice text={t("import.nothing")} />}
      {ignoredColumns.length > 0 && (
        <Notice text={t("import.ignored", { columns: ignoredColumns.join(", ") })} />
      )}
      {wrong.length > 0 && (
        <RowGroup title={t("import.wrong")}>
          {wrong.map(({ row, message, cells }) => (
            <Finding key={row}>
              <Body>{message}</Body>
              <Cells cells={cells} />
            </Finding>
          ))}
          {unlisted("wrong")}
        </RowGroup>
      )}
      {added.length > 0 && (
        <RowGroup title={t("import.added")}>
          {added.map(({ row, title, looksLike, cells }) => (
            <Finding key={row}>
              <Label>{title}</Label>
              <Caption className="font-bold">
                {looksLike
                  ? t("import.looksLike", { row, title: looksLike })
                  : t("import.row", { row })}
              </Caption>
              <Cells cells={cells} />
            </Finding>
          ))}
          {unlisted("added")}
        </RowGroup>
      )}
      {changed.length > 0 && (
        <RowGroup title={t("import.changed")}>
          {changed.map(({ row, title, changes }) => (
            <Finding key={row}>
              <Label>{title}</Label>
              {changes.map(({ field, before, after }) => (
                <View key={field}>
                  <Caption className="font-bold">{`${t("import.row", { row })} · ${t(`fields.${field}`)}`}</Caption>
                  <Caption>{t("import.before", { text: before || "–" })}</Caption>
                  <Caption tone="ink">{t("import.after", { text: after || "–" })}</Caption>
                </View>
              ))}
            </Finding>
          ))}
          {unlisted("changed")}
        </RowGroup>
      )}
    </>
  );
}
