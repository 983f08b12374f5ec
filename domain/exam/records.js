import { array, boolean, number, object, string } from 'yup';
import { daySchema, instantSchema as instant } from '../calendar/schemas.js';

export const EXAM_PLAN_ID = 'plan';

const count = number().integer().min(0);
const neededInMock = (schema) => schema.when('mode', { is: 'mock', then: (field) => field.required() });

const part = object({
  name: string().required(),
  score: count.required(),
  tasks: count.required(),
  passMark: count.required(),
});
const task = object({
  item: object({ id: string().required(), slot: count.required(), prompt: string().required() }).required(),
  given: string().nullable().max(100),
  right: boolean().required(),
});

export const recordSchemas = {
  examAttempt: object({
    mode: string().required().oneOf(['practice', 'mock']),
    topic: string().nullable().max(40),
    score: count.required(),
    total: count.required(),
    startedAt: instant.required(),
    finishedAt: instant.required(),
    passed: neededInMock(boolean()),
    parts: neededInMock(array(part).max(10)),
    tasks: neededInMock(array(task).max(50)),
  }),
  // Its id is the item's or the card's.
  examProgress: object({
    card: object({
      due: instant.required(),
      last_review: instant.required(),
      stability: number(),
      difficulty: number(),
    }).optional(),
    seen: count,
    lastRight: boolean(),
    firstRight: boolean(),
    firstAt: instant,
    answers: array(object({ at: instant.required(), right: boolean().required(), helped: boolean() })).max(
      20,
    ),
    flagged: boolean(),
  }),
  examPlan: object({
    examDate: daySchema.nullable(),
    readsCyrillic: boolean(),
    reminderHour: number().integer().min(1).max(23).nullable(),
  }),
};
