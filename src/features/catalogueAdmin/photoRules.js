export const MAX_PHOTO_COUNT = 8;
// The size that the server keeps, so anything larger only slows the upload.
export const MAX_PHOTO_DIMENSION = 2400;

export const PENDING_PHOTO_MESSAGE = 'Wait for the upload to finish, then save';

/** Until its upload succeeds, a photo's URL is that of a file on the phone. */
export const isUploaded = url => url.startsWith('/media/');
