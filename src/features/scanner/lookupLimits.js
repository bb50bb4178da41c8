// The limits of POST /designs/lookup.
export const MAX_CODE_LENGTH = 40;
export const MAX_CODES_PER_REQUEST = 500;
