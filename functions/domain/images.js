/** An image URL is `<directory>/<imageId>`, a path under the `serveImage` function. */
export const IMAGE_PURPOSES = {
  identity: { directory: 'identity', maxSidePx: 1600 },
  public: { directory: 'photos', maxSidePx: 800 },
};

/** Carries the signed part of an identity image link. Request logs record URLs, but not headers. */
export const IMAGE_TOKEN_HEADER = 'X-Image-Token';

export const createImageUrl = (purpose, imageId) => `${IMAGE_PURPOSES[purpose].directory}/${imageId}`;

export const getImageId = (imageUrl) => imageUrl.split('/')[1];
