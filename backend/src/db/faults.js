// By the codes of SQLite, PostgreSQL, S3 and the system. SQLite reports a spent quota as a failed write.
const FAULT_CODES = {
  storageFull: /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|QuotaExceeded|XMinioStorageFull|ENOSPC)$/,
  storageDamaged: /^(SQLITE_(CORRUPT|NOTADB|IOERR)|XX00[12]$|58\w{3}$)/,
  storageUnavailable:
    /^(SQLITE_(CANTOPEN|BUSY|READONLY)|(08|53|57)\w{3}$|25006$|42501$|ECONNRESET|EPIPE|ETIMEDOUT)/,
};
// pg gives these no code.
const LOST_CONNECTION = /^(Connection terminated|Client has encountered a connection error)/;

/** For `catch`, around a call that fails only when the database or the bucket cannot be used. */
export function rethrowAsUnavailable(error) {
  throw Object.assign(error, { isStorageUnavailable: true });
}

/** The API's code for an error that lies in the storage and not in this program, or else null. */
export function storageFaultOf({ code = '', message, isStorageUnavailable }) {
  const fault = Object.keys(FAULT_CODES).find((name) => FAULT_CODES[name].test(code));
  return fault ?? (isStorageUnavailable || LOST_CONNECTION.test(message) ? 'storageUnavailable' : null);
}

/** For a write that a request can do without. */
export function unlessStorageFault(error) {
  if (!storageFaultOf(error)) throw error;
}
