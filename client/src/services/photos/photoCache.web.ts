/** In the browser, photos are among the cached replies and go with those. */
export const forgetCachedPhotos = async () => [];
