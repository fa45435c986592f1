import { similarMottos } from "@yearbook/common/rules/mottos/similar";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { useMemo } from "react";
import { View } from "react-native";
import { Section } from "../../components/cards/Section";
import { useIsPainted } from "../../hooks/screen/useIsPainted";
import { useMottosText } from "../../translations/mottos";
import { SaveableMotto } from "./SaveableMotto";

const SHOWN = 4;

export function SimilarMottos({ motto, archive }: { motto: Motto; archive: readonly Motto[] }) {
  const t = useMottosText();
  // They lie below the fold, so they are drawn while the server letters the hoodie.
  const isPainted = useIsPainted();
  const similar = useMemo(
    () => (isPainted ? similarMottos(motto, archive, SHOWN) : []),
    [isPainted, motto, archive],
  );
  if (similar.length === 0) return null;
  return (
    <Section title={t("similar")}>
      <View className="gap-3">
        {similar.map((other) => (
          <SaveableMotto key={other.id} motto={other} />
        ))}
      </View>
    </Section>
  );
}
