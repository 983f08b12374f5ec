import { useMemo } from 'react';
import { ANSWER_TIMEOUT_MS } from '../../domain/assistant/index.js';
import { sendEdits } from '../services/sendEdits';
import { useAccount } from './useAccount';
import { useRecords } from './useRecords';

// Time for the question and the answer to travel on a weak signal.
const TRAVEL_MS = 15_000;

export function useChat() {
  const account = useAccount();
  const stored = useRecords('chatMessage');
  const messages = useMemo(() => [...stored].sort((a, b) => a.order - b.order), [stored]);

  async function ask(question) {
    await sendEdits(account);
    await account.client.post('/assistant/messages', question, { timeout: ANSWER_TIMEOUT_MS + TRAVEL_MS });
    await account.sync.syncNow();
  }

  return { messages, ask };
}
