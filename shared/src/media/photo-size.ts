/** The longest edge of each rendition. The app shrinks a photo to `full` before uploading it. */
export const PHOTO_EDGE_PIXELS = { card: 480, full: 1600 } as const;
