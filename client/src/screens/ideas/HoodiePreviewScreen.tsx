import { Screen } from "../../components/screen/Screen";
import { Body, Display } from "../../components/text/Typography";
import type { ScreenProps } from "../../routes/types";
import { HoodiePreview } from "./HoodiePreview";

export default function HoodiePreviewScreen({ route }: ScreenProps<"HoodiePreview">) {
  // A bare address has no parameters.
  const { text = "", subline = "" } = route.params ?? {};
  return (
    <Screen>
      <HoodiePreview text={text} subline={subline} maxSize={420} />
      <Display className="text-center">{text}</Display>
      {!!subline && (
        <Body tone="muted" className="text-center">
          {subline}
        </Body>
      )}
    </Screen>
  );
}
