import { loadDataKey } from '../db/dataKey.js';
import { createProviders } from '../providers/index.js';
import { createAccounts } from './accounts.js';
import { createImages } from './images.js';
import { createLostVersions } from './lostVersions.js';
import { createReference } from './reference.js';
import { createServerRecords } from './serverRecords.js';
import { createSessions } from './sessions.js';
import { createShares } from './shares.js';
import { createSync } from './sync.js';
import { createThrottle } from './throttle.js';
import { createTokens } from './tokens.js';

export async function createServices({ db, config, now = Date.now }) {
  const key = await loadDataKey(db, config.dataKey);
  const tokens = await createTokens({ db, secret: config.tokenSecret, now });
  const sessions = createSessions({ db, tokens, now });
  const serverRecords = createServerRecords({ db, key, now });
  const images = createImages({ db, key, config, now });
  const reference = createReference({ db, now });
  const lostVersions = createLostVersions({ db, serverRecords, now });
  const providers = createProviders({ config, now });
  return {
    now,
    providers,
    serverRecords,
    sessions,
    accounts: createAccounts({ db, sessions, throttle: createThrottle({ now }), now }),
    images,
    reference,
    shares: createShares({ db, key, serverRecords, images, reference, now }),
    lostVersions,
    sync: createSync({ db, key, lostVersions }),
  };
}
