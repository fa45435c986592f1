import { Image } from "expo-image";

export const forgetCachedPhotos = () =>
  Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
