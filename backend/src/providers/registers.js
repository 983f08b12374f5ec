import { object, string } from 'yup';
import { CHECKS } from '../../../domain/checks/index.js';
import { createGateway } from './gateway.js';

const answerSchema = (kind) =>
  object({
    kind: string().required().oneOf([kind]),
    outcome: string().required().oneOf(Object.keys(CHECKS[kind].meanings)),
    source: string().required().max(200).matches(/\S/),
    detail: string().nullable().max(1000),
  }).required();

/** The operator's gateway to the official registers. docs/server/providers.md has the contract. */
export function createRegistersGateway(settings) {
  const gateway = createGateway(settings);
  return {
    async check(kind, query) {
      const { outcome, source, detail } = await gateway.post('/checks', { kind, query }, answerSchema(kind));
      return { outcome, source, detail: detail ?? '' };
    },
  };
}
