import { View } from "react-native";

/** A dot of a cloth's colour, beside its name. A dashed ring where the shade is not known. */
export function Swatch({ swatch, size = 20 }: { swatch?: string | null; size?: number }) {
  return (
    <View
      aria-hidden
      className={`rounded-full border border-line ${swatch ? "border-solid" : "border-dashed"}`}
      style={{ width: size, height: size, backgroundColor: swatch ?? undefined }}
    />
  );
}
