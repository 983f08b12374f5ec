import { compareDays } from '../calendar/index.js';

/** The events of a type that have happened by today, the latest first. */
export const eventsOf = ({ events, today }, type) =>
  events
    .filter((event) => event.type === type && !(event.day > today))
    .sort((a, b) => compareDays(b.day, a.day) || (a.id < b.id ? 1 : -1));

/** Its id follows from `key`, so that two offline phones that record one event write one record. */
export const eventEdit = (key, body) => ({ kind: 'event', id: key.filter(Boolean).join(':'), body });

export const eventRemoval = ({ id }) => ({ kind: 'event', id, body: null });
