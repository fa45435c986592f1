import { View } from "react-native";

/** A dot of a cloth's colour, beside its name. Hollow where the shade is not known. */
export function Swatch({ swatch, size = 20 }: { swatch?: string | null; size?: number }) {
  return (
    <View
      aria-hidden
      className="rounded-full border border-line"
      style={{ width: size, height: size, backgroundColor: swatch ?? undefined }}
    />
  );
}
