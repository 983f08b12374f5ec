import { compareDays } from '../calendar/index.js';

// Far more than a life holds. It bounds the work that one account can cause on the server.
const MOST_OF_A_TYPE = 200;

/** The events that have happened by today, the latest first, by type. */
export function eventsByTypeOf({ events, today }) {
  const byType = new Map();
  const latestFirst = events
    .filter(({ day }) => !(day > today))
    .sort((a, b) => compareDays(b.day, a.day) || (a.id < b.id ? 1 : -1));
  for (const event of latestFirst) {
    if (!byType.has(event.type)) byType.set(event.type, []);
    if (byType.get(event.type).length < MOST_OF_A_TYPE) byType.get(event.type).push(event);
  }
  return byType;
}

export const eventsOf = ({ eventsByType }, type) => eventsByType.get(type) ?? [];

/** Its id follows from `key`, so that two offline phones that record one event write one record. */
export const eventEdit = (key, body) => ({ kind: 'event', id: key.filter(Boolean).join(':'), body });

export const eventRemoval = ({ id }) => ({ kind: 'event', id, body: null });
