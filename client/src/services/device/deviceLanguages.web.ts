// expo-localization also works out number formats, which costs a slow phone 0.1 s at the start.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split("-")[0]);

export const deviceRegion = () => /-([A-Z]{2})\b/.exec(navigator.languages.join())?.[1];
