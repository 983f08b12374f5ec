import { useMemo } from 'react';
import { askAssistant } from '../../services/askAssistant';
import { useAccount } from '../useAccount';
import { useRecords } from '../records/useRecords';

export function useChat() {
  const account = useAccount();
  const stored = useRecords('chatMessage');
  const messages = useMemo(() => [...stored].sort((a, b) => a.order - b.order), [stored]);
  return { messages, ask: (question) => askAssistant(account, question) };
}
