/* global TextEncoder -- Hermes, browsers and Node all have it. */

/** Per request, in either direction. */
export const MAX_SYNC_CHANGES = 100;
export const MAX_SYNC_BYTES = 1024 * 1024;

export const MAX_ID_LENGTH = 160;

/** A record's body as JSON. */
export const MAX_RECORD_BYTES = 64 * 1024;
export const MAX_RECORD_DEPTH = 16;

/** A record's lineage: the devices that it remembers, and the fields with a stamp of their own. */
export const MAX_HEARD = 32;
export const MAX_STAMPED_FIELDS = 500;

/** The size of a value as UTF-8 JSON. */
export const jsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;
