import { ANSWER_TIMEOUT_MS } from '../../domain/assistant/index.js';
import { askServer } from './askServer.js';
import { sendEdits } from './sendEdits.js';

// Time for the question and the answer to travel on a weak signal.
const TRAVEL_MS = 15_000;

export async function askAssistant(account, request) {
  await sendEdits(account);
  await askServer(account, {
    kind: 'chatMessage',
    path: '/assistant/messages',
    body: request,
    options: { timeout: ANSWER_TIMEOUT_MS + TRAVEL_MS },
    recordsIn: ({ question, ...answer }) => [question, answer],
  });
}
