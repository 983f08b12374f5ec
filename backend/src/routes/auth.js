import { Hono } from 'hono';
import {
  changePasswordSchema,
  confirmCodeSchema,
  passwordProofSchema,
  recoverSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
  standingSchema,
} from '../../../domain/accounts/index.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { signedIn } from '../middleware/signedIn.js';

export function authRoutes({ accounts, sessions }) {
  const open = (schema, action) => [
    jsonBody(schema),
    async (c) => c.json(await action(c.var.body, c.var.address)),
  ];
  const inSession = (schema, action) => [
    signedIn(sessions),
    jsonBody(schema),
    async (c) => c.json((await action(c.var, c.var.body)) ?? {}),
  ];

  return new Hono()
    .post('/sign-up', ...open(signUpSchema, accounts.signUp))
    .post('/sign-in', ...open(signInSchema, accounts.signIn))
    .post('/recover', ...open(recoverSchema, accounts.recover))
    .post('/refresh', ...open(refreshSchema, ({ refreshToken }) => sessions.refresh(refreshToken)))
    .post('/standing', ...open(standingSchema, ({ standingToken }) => sessions.standing(standingToken)))
    .post('/sign-out', signedIn(sessions), async (c) => {
      await sessions.end(c.var.sessionId);
      return c.json({});
    })
    .post('/sign-out-others', ...inSession(passwordProofSchema, accounts.signOutOthers))
    .post('/password', ...inSession(changePasswordSchema, accounts.changePassword))
    .post('/recovery-code', ...inSession(passwordProofSchema, accounts.replaceRecoveryCode))
    .post('/confirm-recovery-code', ...inSession(confirmCodeSchema, accounts.confirmRecoveryCode))
    .post('/delete-account', ...inSession(passwordProofSchema, accounts.remove));
}
