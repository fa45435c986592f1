/** A ground for each motto theme. Both inks keep a contrast of 4.5 on all, in light and dark. */
export const POSTER_COLOURS = {
  ink: "#FFFFFF",
  highlight: "#FFE08A",
  grounds: {
    film: "#A51C30",
    games: "#4338B8",
    travel: "#0B6482",
    music: "#86208C",
    selfMockery: "#AD2459",
    mythology: "#5B3A9B",
    food: "#A5370F",
    sport: "#14684A",
    science: "#0C6666",
    tech: "#1F4FA8",
    freedom: "#175E9C",
    luxury: "#2F2C73",
    nature: "#3A6519",
    history: "#74452E",
    literature: "#742C52",
    other: "#4A5568",
  },
};
