import { createEngineHost } from '../recognition/engineHost';
import { createPaperReader } from '../recognition/paperReader';
import { createIntake } from './createIntake';

const byAccount = new WeakMap();

/** The one intake of an open account, with the `Stage` that its reader needs on screen. */
export function intakeOf(account, today) {
  if (!byAccount.has(account)) {
    const host = createEngineHost();
    const intake = createIntake({ account, reader: createPaperReader(host), today });
    byAccount.set(account, { ...intake, Stage: host.Stage });
  }
  return byAccount.get(account);
}
