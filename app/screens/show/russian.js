import { russianDay } from '../../../domain/russian/index.js';

// An official reads this screen, so its words don't follow the app's language.
export const RUSSIAN = {
  title: 'Документы',
  copies: 'Копии не заменяют оригиналы.',
  expired: 'Срок действия истёк',
  lastDay: (day) => `Последний день действия: ${russianDay(day)}`,
  page: (number) => `Страница ${number}`,
};
