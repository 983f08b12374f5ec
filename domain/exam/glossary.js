const WORD = /([а-яё]+(?:-[а-яё]+)*)/i;

/** The pieces of a text in order. Those at odd places are its Russian words. */
export const splitAtWords = (text) => text.split(WORD);
export const russianWordsIn = (text) => splitAtWords(text).filter((_, index) => index % 2 === 1);

/** From `{lemma: 'form form'}`, a function that gives a written word's dictionary form. */
export function lemmaFinder(forms) {
  let lemmas;
  return (word) => {
    lemmas ??= new Map(
      Object.entries(forms).flatMap(([lemma, list]) => list.split(' ').map((form) => [form, lemma])),
    );
    return lemmas.get(word.toLowerCase());
  };
}
