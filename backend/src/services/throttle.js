import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { tooManyAttempts } from '../errors.js';

const MINUTE_MS = 60_000;

// A hostel or a mobile carrier puts many workers behind one address, so the limits by address are wide.
// A guesser is stopped at their own address long before the login is closed to its owner elsewhere.
export const LIMITS = {
  loginAtAddress: { attempts: 10, windowMs: 15 * MINUTE_MS },
  login: { attempts: 50, windowMs: 60 * MINUTE_MS },
  loginOnPhone: { attempts: 10, windowMs: 15 * MINUTE_MS },
  loginOnKnownPhones: { attempts: 100, windowMs: 60 * MINUTE_MS },
  loginInSession: { attempts: 10, windowMs: 15 * MINUTE_MS },
  address: { attempts: 200, windowMs: 15 * MINUTE_MS },
  signUp: { attempts: 200, windowMs: 60 * MINUTE_MS },
};

/** Counts attempts in fixed windows, in the database. Logins and addresses are stored only as keyed hashes. */
export function createThrottle({ db, key, config, now }) {
  const limits = { ...LIMITS, requests: { attempts: config.requestsPerMinute, windowMs: MINUTE_MS } };
  const instant = (offsetMs = 0) => new Date(now() + offsetMs).toISOString();
  const disguised = (text) => createHmac('sha256', key).update(`attempts ${text}`).digest('base64url');

  function counterOf([kind, subjectAndPlace]) {
    const [subject, place] = [subjectAndPlace].flat();
    return { kind, subject: disguised(subject), place: disguised(place) };
  }

  function add(transaction, counter, count) {
    const endsAt = instant(limits[counter.kind].windowMs);
    const ifEnded = (fresh, running) =>
      sql`case when attempts.ends_at <= ${instant()} then ${fresh} else ${running} end`;
    return transaction
      .insertInto('attempts')
      .values({ ...counter, spent: count, endsAt })
      .onConflict((conflict) =>
        conflict.columns(['subject', 'kind', 'place']).doUpdateSet({
          spent: ifEnded(count, sql`attempts.spent + ${count}`),
          endsAt: ifEnded(endsAt, sql`attempts.ends_at`),
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  const giveBack = (windows) =>
    db.transaction().execute(async (transaction) => {
      for (const { spent, ...window } of windows) {
        await transaction
          .updateTable('attempts')
          .set({ spent: sql`spent - 1` })
          .where(({ and }) => and(window))
          .execute();
      }
    });

  /**
   * Spends `count` attempts of each `{limit: subject}` or `{limit: [subject, place]}`, or of none.
   * Returns a function that gives one of each back.
   */
  async function spend(subjects, count = 1) {
    const windows = [];
    await db.transaction().execute(async (transaction) => {
      for (const entry of Object.entries(subjects))
        windows.push(await add(transaction, counterOf(entry), count));
      const exceeded = windows.filter(({ kind, spent }) => spent > limits[kind].attempts);
      if (exceeded.length === 0) return;
      const endsAt = Math.max(...exceeded.map((window) => Date.parse(window.endsAt)));
      throw tooManyAttempts(endsAt - now());
    });
    return () => giveBack(windows);
  }

  return {
    spend,
    forget: (subjects) => db.deleteFrom('attempts').where('subject', 'in', subjects.map(disguised)).execute(),
    sweep: () => db.deleteFrom('attempts').where('endsAt', '<=', instant()).execute(),
  };
}
