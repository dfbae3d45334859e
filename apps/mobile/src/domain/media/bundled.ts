/** No media path has a colon. */
const PREFIX = 'app:';

/** Stands where a media path would, for a picture that ships with the app. */
export const bundledPicture = (name: string) => PREFIX + name;

export const bundledName = (path: string) =>
  path.startsWith(PREFIX) ? path.slice(PREFIX.length) : null;
