import { getLocales } from "expo-localization";

export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);

export const deviceRegion = () => getLocales()[0].regionCode;
