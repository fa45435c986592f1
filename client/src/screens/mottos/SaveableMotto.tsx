import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { memo } from "react";
import { MottoCard } from "../../components/mottos/MottoCard";
import type { RootParams } from "../../routes/types";
import { SaveIdeaButton } from "../ideas/SaveIdeaButton";

const SaveButton = memo(SaveIdeaButton);

interface Props {
  motto: Motto;
  found?: readonly string[];
}

export const SaveableMotto = memo(function SaveableMotto({ motto, found }: Props) {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  return (
    <MottoCard
      motto={motto}
      found={found}
      onOpen={() => navigation.push("Motto", { id: motto.id })}
      trailing={<SaveButton compact motto={motto} />}
    />
  );
});
