import { boolean, object, string } from 'yup';
import { LANGUAGE_CODES } from '../../languages/index.js';
import { TOPIC_IDS } from './topics.js';

export const MAX_QUESTION_LENGTH = 2000;
export const QUESTIONS_A_DAY = 30;
export const ANSWER_TIMEOUT_MS = 45_000;

export const questionSchema = object({
  text: string().required().matches(/\S/, 'required').max(MAX_QUESTION_LENGTH, 'tooLong'),
  language: string().oneOf(LANGUAGE_CODES),
  topic: string().oneOf(TOPIC_IDS),
  // After the model has failed, the worker can ask the guide alone.
  isForGuide: boolean(),
}).required();
