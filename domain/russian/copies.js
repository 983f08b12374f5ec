import { russianDay } from './index.js';

/** The words around copies of documents, on the screen for an official and in a PDF. */
export const COPY_WORDS = {
  title: 'Документы',
  copies: 'Копии не заменяют оригиналы.',
  expired: 'Срок действия истёк',
  lastDay: (day) => `Последний день действия: ${russianDay(day)}`,
  page: (number) => `Страница ${number}`,
  notLoaded: 'Изображение ещё не загружено на этот телефон',
  enlarge: 'Нажмите на фото, чтобы увеличить.',
  previous: 'Предыдущая страница',
  next: 'Следующая страница',
  close: 'Закрыть',
  receipts: 'Квитанции',
  patentReceipt: (day) => `Квитанция об оплате патента от ${russianDay(day)}`,
  enteredByWorker: 'Сведения внёс владелец',
  payment: ({ paidOn, months }) => `Оплата от ${russianDay(paidOn)} за ${months} мес.`,
};
