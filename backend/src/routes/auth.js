import { Hono } from 'hono';
import {
  passwordProofSchema,
  recoverSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '../../../domain/accounts/index.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { signedIn } from '../middleware/signedIn.js';

export function authRoutes({ accounts, sessions }) {
  const granting = (action) => async (c) => c.json(await action(c.var.body, c.var.address));

  return new Hono()
    .post('/sign-up', jsonBody(signUpSchema), granting(accounts.signUp))
    .post('/sign-in', jsonBody(signInSchema), granting(accounts.signIn))
    .post('/recover', jsonBody(recoverSchema), granting(accounts.recover))
    .post(
      '/refresh',
      jsonBody(refreshSchema),
      granting(({ refreshToken }) => sessions.refresh(refreshToken)),
    )
    .post('/sign-out', signedIn(sessions), async (c) => {
      await sessions.end(c.var.sessionId);
      return c.json({});
    })
    .post('/sign-out-others', signedIn(sessions), jsonBody(passwordProofSchema), async (c) => {
      await accounts.signOutOthers(c.var, c.var.body, c.var.address);
      return c.json({});
    })
    .post('/recovery-code', signedIn(sessions), jsonBody(passwordProofSchema), async (c) =>
      c.json(await accounts.replaceRecoveryCode(c.var.user, c.var.body, c.var.address)),
    )
    .post('/delete-account', signedIn(sessions), jsonBody(passwordProofSchema), async (c) => {
      await accounts.remove(c.var.user, c.var.body, c.var.address);
      return c.json({});
    });
}
