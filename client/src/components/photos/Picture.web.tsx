import type { PictureProps } from "./Picture";

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

export function Picture({ source: { uri }, fit = "cover", label = "" }: PictureProps) {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      decoding="async"
      onError={({ currentTarget }) => (currentTarget.style.display = "none")}
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
