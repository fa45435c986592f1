import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import type { PhotoSource } from "../../hooks/photos/usePhotoSource";

export interface PictureProps {
  source: PhotoSource;
  fit?: "cover" | "contain";
  /** Left out where the button around it, or the text beside it, says what it is. */
  label?: string;
}

/** Fills its parent. */
export function Picture({ source, fit = "cover", label }: PictureProps) {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      contentFit={fit}
      accessible={!!label}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
