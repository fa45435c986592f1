import { memo } from "react";
import type { TextProps } from "react-native";
import { customText } from "react-native-paper";
import type { FONTS } from "../../theme/fonts";
import { useColours, type ColourName } from "../../theme/theme";
import { withClassName } from "../../theme/withClassName";

type Variant = keyof typeof FONTS;

const PaperText = withClassName(customText<Variant>());

export type Tone = Extract<
  ColourName,
  "ink" | "muted" | "accent" | "idea" | "success" | "warn" | `on-${string}`
>;

type Props = TextProps & { tone?: Tone };

function textStyle(variant: Variant, usualTone: Tone = "ink", headingLevel?: number) {
  const heading = headingLevel && { role: "heading" as const, "aria-level": headingLevel };
  return memo(function StyledText({ tone = usualTone, style, children, ...props }: Props) {
    const colour = { color: useColours()[tone] };
    return (
      <PaperText variant={variant} style={style ? [colour, style] : colour} {...heading} {...props}>
        {children}
      </PaperText>
    );
  });
}

/** Very large: above a form, or a figure that the screen is about. */
export const Display = textStyle("display", "ink", 2);
/** Above a group of cards. */
export const Heading = textStyle("heading", "ink", 2);
/** A card's first line. */
export const Title = textStyle("title");
export const Label = textStyle("label");
export const Body = textStyle("body");
export const Caption = textStyle("caption", "muted");
