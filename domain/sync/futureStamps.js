// A stamp from the future would win every conflict until its time came.
import { nextStamp, stampDevice, stampTime } from './stamps.js';

const CLOCK_SLACK_MS = 10 * 60 * 1000;
const EARLIEST = nextStamp({ now: 0, after: null, deviceId: 'clamped' });

const isAhead = (stamp, time) => stampTime(stamp) > time + CLOCK_SLACK_MS;

/** Release 0.2.0 stored any stamp. One that is still ahead counts as older than every edit. */
export const believedVersion = (version, now) =>
  !version.lineage?.fieldStamps && stampDevice(version.stamp) !== 'server' && isAhead(version.stamp, now)
    ? { ...version, stamp: EARLIEST, lineage: null }
    : version;

/** The stamp that a pushed record should have, if its own is ahead of the server's time; otherwise null. */
export function correctedStamp({ stamp }, stored, now) {
  const present = nextStamp({ now, after: stored?.stamp, deviceId: stampDevice(stamp) });
  return isAhead(stamp, stampTime(present)) ? present : null;
}

/** The version as if its device's edits from the future had been made at the stamp `present`. */
export function restamped(version, present) {
  function corrected(stamp) {
    if (!stamp || stamp <= present) return stamp;
    if (stampDevice(stamp) === stampDevice(present)) return present;
    return isAhead(stamp, stampTime(present)) ? EARLIEST : stamp;
  }
  const { baseStamp, lineage } = version;
  const fieldStamps = Object.entries(lineage?.fieldStamps ?? {}).map(([field, its]) => [
    field,
    corrected(its),
  ]);
  return {
    ...version,
    stamp: present,
    baseStamp: corrected(baseStamp),
    lineage: lineage && { heard: lineage.heard.map(corrected), fieldStamps: Object.fromEntries(fieldStamps) },
  };
}
