import { loadDataKey } from '../db/dataKey.js';
import { createProviders } from '../providers/index.js';
import { createAccounts } from './accounts.js';
import { createAssistant } from './assistant.js';
import { createSituationReader } from './situation.js';
import { createGuesses } from './guesses.js';
import { createIdleSync } from './idleSync.js';
import { createImageStore } from './imageStore.js';
import { createChecks } from './checks.js';
import { createImages } from './images.js';
import { createLostVersions } from './lostVersions.js';
import { createPacing } from './pacing.js';
import { createPayments } from './payments/index.js';
import { createReadiness } from './readiness.js';
import { createReference } from './reference.js';
import { createRequestRate } from './requestRate.js';
import { createServerRecords } from './serverRecords.js';
import { createSessions } from './sessions.js';
import { createShares } from './shares.js';
import { createSync } from './sync.js';
import { createThrottle } from './throttle.js';
import { createTokens } from './tokens.js';

export async function createServices({ db, config, log, now = Date.now }) {
  const key = await loadDataKey(db, config);
  const tokens = await createTokens({ db, key, secret: config.tokenSecret, now });
  const sessions = createSessions({ db, key, tokens, now });
  const serverRecords = createServerRecords({ db, key, now });
  const throttle = createThrottle({ db, key, config, now });
  const pacing = createPacing();
  const guesses = createGuesses({ tokens, throttle });
  const imageStore = createImageStore({ db, config, now });
  const images = createImages({ db, key, imageStore, serverRecords, config, now });
  const reference = createReference({ db, now });
  const readSituation = createSituationReader({ serverRecords, reference, now });
  const lostVersions = createLostVersions({ db, serverRecords, now });
  const providers = createProviders({ config, now });
  return {
    now,
    providers,
    payments: createPayments({
      pacing,
      db,
      config,
      provider: providers.payment,
      serverRecords,
      images,
      reference,
      log,
      now,
    }),
    checks: createChecks({ provider: providers.registers, serverRecords, log, now }),
    serverRecords,
    tokens,
    sessions,
    throttle,
    pacing,
    readiness: createReadiness({ db, now }),
    requestRate: createRequestRate({ throttle, config, now }),
    idleSync: createIdleSync({ db, reference, now }),
    imageStore,
    accounts: createAccounts({ db, sessions, images, guesses, throttle, now }),
    images,
    reference,
    shares: createShares({ db, key, serverRecords, images, readSituation, pacing, now }),
    lostVersions,
    assistant: createAssistant({
      serverRecords,
      readSituation,
      pacing,
      model: providers.assistantModel,
      log,
      now,
    }),
    sync: createSync({ db, key, lostVersions, now }),
  };
}
