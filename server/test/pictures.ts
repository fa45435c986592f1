import sharp from "sharp";

export const plainPicture = (width = 60, height = 40, background = "#c83232") =>
  sharp({ create: { width, height, channels: 3, background } });

export const somePhoto = async (name = "photo.jpg") => ({
  name,
  bytes: await plainPicture().jpeg().toBuffer(),
});

/** The red, green and blue of one pixel, as stored. */
export async function colourAt(bytes: Buffer, left: number, top: number): Promise<number[]> {
  const pixel = sharp(bytes, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}
