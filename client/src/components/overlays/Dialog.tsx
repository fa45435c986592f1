import { mdiClose } from "@mdi/js";
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ignoreSecondTap } from "../../hooks/screen/secondTap";
import { ThemeScope } from "../../theme/ThemeScope";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { Heading } from "../text/Typography";
import { Overlay } from "./Overlay";

export type DialogProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for content that is a list of its own. */
  tall?: boolean;
}>;

/** The frame of `Sheet` and `confirm`: at the bottom of a phone, centred on a wide screen. */
export function Dialog({ title, onClose, footer, tall, children }: DialogProps) {
  const t = useKitText();
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeScope>
        <View
          className="flex-1 items-center justify-end sm:justify-center sm:pb-6"
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            className={`w-full max-w-lg shrink rounded-t-3xl bg-canvas sm:rounded-3xl ${tall ? "grow" : ""}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
              <Heading className="flex-1">{title}</Heading>
              <IconButton icon={mdiClose} label={t("close")} onPress={onClose} />
            </View>
            {tall ? (
              <View className="flex-1 gap-3 px-5 pt-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={`gap-4 px-5 pt-1 ${footer ? "pb-2" : "pb-5"}`}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View className="gap-2 px-5 pb-5 pt-3">{footer}</View>}
          </View>
        </View>
      </ThemeScope>
    </Overlay>
  );
}
