/** A description's first line is the motto's second line; the rest is an idea for the design. */
export function splitDescription(description: string): { tagline: string; designIdea: string } {
  const [tagline = "", ...rest] = description.split("\n");
  return { tagline: tagline.trim(), designIdea: rest.join("\n").trim() };
}
