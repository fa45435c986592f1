import { Text, type TextProps } from "react-native";

// Tailwind finds only class names that are written out.
const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent",
  idea: "text-idea",
  success: "text-success",
  warn: "text-warn",
  "on-fill": "text-on-fill",
  "on-chosen": "text-on-chosen",
  "on-inverse": "text-on-inverse",
};
export type Tone = keyof typeof TONES;

type Props = TextProps & { tone?: Tone };

function textStyle(classes: string, usualTone: Tone = "ink", headingLevel?: number) {
  const heading = headingLevel && { role: "heading" as const, "aria-level": headingLevel };
  return function StyledText({ tone = usualTone, className = "", ...props }: Props) {
    return <Text {...heading} className={`${classes} ${TONES[tone]} ${className}`} {...props} />;
  };
}

/** Very large: above a form, or a figure that the screen is about. */
export const Display = textStyle("text-3xl font-extrabold", "ink", 2);
/** Above a group of cards. */
export const Heading = textStyle("text-xl font-bold", "ink", 2);
/** A card's first line. */
export const Title = textStyle("text-lg font-bold leading-6");
export const Label = textStyle("text-base font-bold");
export const Body = textStyle("text-base");
export const Caption = textStyle("text-sm", "muted");
