import { randomUUID } from 'node:crypto';
import { loginKeys, normalizeLogin, normalizeRecoveryCode } from '../../../domain/accounts/index.js';
import { withoutInvisible } from '../../../domain/typing.js';
import { eraseDeletedRows } from '../db/database.js';
import { ApiError, unauthorized } from '../errors.js';
import { hashSecret, newRecoveryCode } from './credentials.js';

const wrongCredentials = () => new ApiError(401, 'wrongCredentials');
// Not 401, which tells the app that its token was refused.
const wrongPassword = () => new ApiError(403, 'wrongCredentials', { field: 'password' });
const loginTaken = () => new ApiError(409, 'loginTaken', { field: 'login' });
const codeReplaced = () => new ApiError(409, 'recoveryCodeReplaced');

/** A new recovery code, and the user's columns that go with it. */
async function issueCode({ willConfirmCode = false } = {}) {
  const recoveryCode = newRecoveryCode();
  const recoveryHash = await hashSecret(normalizeRecoveryCode(recoveryCode));
  return { recoveryCode, columns: { recoveryHash, recoveryCodeUnconfirmed: Number(willConfirmCode) } };
}

export function createAccounts({ db, sessions, images, guesses, throttle, now }) {
  const users = () => db.selectFrom('users').selectAll();
  const findById = (id) => users().where('id', '=', id).executeTakeFirstOrThrow(unauthorized);

  async function findByLogin(login) {
    const keys = loginKeys(login);
    const found = await users().where('loginKey', 'in', keys).execute();
    return keys.map((key) => found.find(({ loginKey }) => loginKey === key)).find(Boolean);
  }

  async function findProven({ login, standingToken }, { hashColumn, secret, address }) {
    const user = await findByLogin(login);
    const guess = { user, loginKey: user?.loginKey ?? normalizeLogin(login), hashColumn, secret };
    return (await guesses.isRight(guess, { address, standingToken })) ? user : null;
  }

  const findByPassword = (request, address) =>
    findProven(request, { hashColumn: 'passwordHash', secret: request.password, address });

  /** Fails if a new password or a deletion got in while the secret was being checked. */
  const updateProven = (transaction, user, columns, refusal = wrongCredentials) =>
    transaction
      .updateTable('users')
      .set({ passwordHash: user.passwordHash, ...columns })
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(refusal);

  /** Starts a session for a proven password. A code that the worker never confirmed is replaced. */
  async function admit(user) {
    const issued = user.recoveryCodeUnconfirmed ? await issueCode({ willConfirmCode: true }) : {};
    const grant = await sessions.start(user, (transaction) =>
      updateProven(transaction, user, issued.columns),
    );
    return { ...grant, recoveryCode: issued.recoveryCode };
  }

  /** A sign-up or a recovery that went through, but whose reply was lost, is answered like a sign-in. */
  async function admitRepeat(request, address, refusal) {
    const mayBeRepeat =
      request.willConfirmCode && (await findByLogin(request.login))?.recoveryCodeUnconfirmed;
    const user = mayBeRepeat && (await findByPassword(request, address));
    if (!user) throw refusal;
    return admit(user);
  }

  async function signUp(request, address) {
    await throttle.spend({ signUp: address });
    if (await findByLogin(request.login)) return admitRepeat(request, address, loginTaken());
    const [passwordHash, issued] = await Promise.all([hashSecret(request.password), issueCode(request)]);
    const user = await db
      .insertInto('users')
      .values({
        id: randomUUID(),
        login: withoutInvisible(request.login).trim(),
        loginKey: normalizeLogin(request.login),
        passwordHash,
        ...issued.columns,
        syncEpoch: randomUUID(),
        createdAt: new Date(now()).toISOString(),
      })
      .onConflict((conflict) => conflict.column('loginKey').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) return admitRepeat(request, address, loginTaken());
    return { ...(await sessions.start(user)), recoveryCode: issued.recoveryCode };
  }

  async function signIn(request, address) {
    const user = await findByPassword(request, address);
    if (!user) throw wrongCredentials();
    return admit(user);
  }

  /** Sets a new password and a new code, and signs every other device out. */
  async function recover(request, address) {
    const secret = normalizeRecoveryCode(request.recoveryCode);
    const user = await findProven(request, { hashColumn: 'recoveryHash', secret, address });
    if (!user) return admitRepeat(request, address, wrongCredentials());
    const [passwordHash, issued] = await Promise.all([hashSecret(request.password), issueCode(request)]);
    const grant = await sessions.start({ ...user, passwordHash }, async (transaction) => {
      await updateProven(transaction, user, { passwordHash, ...issued.columns });
      await sessions.endAll(user.id, transaction);
    });
    return { ...grant, recoveryCode: issued.recoveryCode };
  }

  /** The signed-in worker's row, once they have proved a secret. */
  async function proveInSession({ user: { id }, sessionId }, guess, refusal) {
    const user = await findById(id);
    if (!(await guesses.isRight({ user, ...guess }, { sessionId }))) throw refusal();
    return user;
  }

  const provePassword = (session, secret) =>
    proveInSession(session, { hashColumn: 'passwordHash', secret }, wrongPassword);

  /** Signs every other device out too. The recovery code stays. */
  async function changePassword(session, { password, newPassword }) {
    const user = await provePassword(session, password);
    const passwordHash = await hashSecret(newPassword);
    await db.transaction().execute(async (transaction) => {
      await updateProven(transaction, user, { passwordHash }, wrongPassword);
      await sessions.endOthers(user.id, session.sessionId, transaction);
    });
    return { standingToken: await sessions.newStandingToken({ ...user, passwordHash }, session.sessionId) };
  }

  async function replaceRecoveryCode(session, { password }) {
    const user = await provePassword(session, password);
    const { recoveryCode, columns } = await issueCode();
    await updateProven(db, user, columns, wrongPassword);
    return { recoveryCode };
  }

  async function confirmRecoveryCode(session, { recoveryCode }) {
    const guess = { hashColumn: 'recoveryHash', secret: normalizeRecoveryCode(recoveryCode) };
    const { id, recoveryHash } = await proveInSession(session, guess, codeReplaced);
    await db
      .updateTable('users')
      .set({ recoveryCodeUnconfirmed: 0 })
      .where('id', '=', id)
      .where('recoveryHash', '=', recoveryHash)
      .returning('id')
      .executeTakeFirstOrThrow(codeReplaced);
  }

  /** It takes the password, so that whoever holds a stolen phone cannot do the same to its owner. */
  async function signOutOthers(session, { password }) {
    const { id } = await provePassword(session, password);
    await sessions.endOthers(id, session.sessionId);
  }

  /** Every table that names the account loses its rows with the user's. */
  async function remove(session, { password }) {
    const user = await provePassword(session, password);
    await images.removeAll(user.id, (transaction) =>
      transaction.deleteFrom('users').where('id', '=', user.id).execute(),
    );
    await guesses.forget(user);
    await eraseDeletedRows(db);
  }

  return {
    signUp,
    signIn,
    /** For the demo, whose visitors can change the shared account's password. */
    signInUnchecked: async (login) => admit(await findByLogin(login)),
    recover,
    changePassword,
    replaceRecoveryCode,
    confirmRecoveryCode,
    signOutOthers,
    remove,
  };
}
