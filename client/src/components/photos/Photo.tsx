import { mdiImageOutline } from "@mdi/js";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import type { PhotoKind } from "../../services/photos/photoRequest";
import { Icon } from "../icons/Icon";
import { Picture, type PictureProps } from "./Picture";

/** A square for a picture. Its placeholder shows until one covers it. */
export function PhotoFrame({
  className = "rounded-xl",
  placeholder = <Icon path={mdiImageOutline} size={32} tone="line" />,
  children,
}: PropsWithChildren<{ className?: string; placeholder?: ReactNode }>) {
  return (
    <View
      className={`aspect-square items-center justify-center overflow-hidden bg-raised ${className}`}
    >
      {placeholder}
      {children}
    </View>
  );
}

type Props = Omit<PictureProps, "source"> & { id: string; size?: PhotoKind };

/** A stored photo that fills its parent. */
export function Photo({ id, size = "thumbnail", ...picture }: Props) {
  const source = usePhotoSource(id, size);
  return source && <Picture source={source} {...picture} />;
}
