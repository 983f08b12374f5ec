import { topicOfDeadline } from './topics.js';

const SUGGESTED_COUNT = 4;

/** The topics that the app has a ready question for. */
export const SUGGESTIBLE = [
  'nextStep',
  'stay',
  'registration',
  'medical',
  'patent',
  'patentPayment',
  'patentLapse',
  'visa',
  'lostJob',
  'tripHome',
  'help',
];

const USUAL = { patent: 'patent', visa: 'visa', eaeu: 'lostJob' };

/** What this worker is likeliest to want to know. */
export function suggestedTopics({ profile, patent, stay, next, leftOn }) {
  const aboutPatent = patent?.standing === 'paid' ? 'patentPayment' : 'patentLapse';
  const ids = [
    leftOn && 'tripHome',
    profile.status === 'patent' && patent && aboutPatent,
    stay.standing === 'over' && 'help',
    next?.source === 'step' && topicOfDeadline(next)?.id,
    'nextStep',
    'stay',
    patent ? 'tripHome' : USUAL[profile.status],
  ];
  return [...new Set(ids.filter((id) => SUGGESTIBLE.includes(id)))].slice(0, SUGGESTED_COUNT);
}
