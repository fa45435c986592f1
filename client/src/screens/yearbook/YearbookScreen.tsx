import { Screen } from "../../components/layout/Screen";
import { Heading } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/useSession";

export default function YearbookScreen() {
  return (
    <Screen>
      <Heading>{useCurrentClass().school}</Heading>
    </Screen>
  );
}
