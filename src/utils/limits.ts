// Text lengths are in code points (see countCodePoints), as on the server.
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 300;

/** Applies to the number as entered, in either unit. */
export const MAX_WEIGHT = 2000;
export const MAX_WEIGHT_DECIMALS = 2;

export const MIN_REPS = 1;
export const MAX_REPS = 999;
