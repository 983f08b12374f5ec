import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultReference } from '../../reference/index.js';
import { anonymous } from '../anonymous.js';
import { articleOn } from '../article.js';
import { GUIDE, STEMS } from '../guides.js';
import { CLEAR_MEANINGS, LIKELY_MEANINGS } from '../meanings.js';
import { wordsOf } from '../spelling.js';
import { TOPIC_IDS } from '../topics.js';

const MEANINGS = [...CLEAR_MEANINGS, ...LIKELY_MEANINGS];

const figuresOf = (text) => text.match(/\{.*?\}/g)?.sort();

test('every language has every article, with the same figures, and words for every cue', () => {
  const cues = MEANINGS.flatMap(([, needs]) => needs.split(/[ |]/));
  for (const [language, { articles, sentences }] of Object.entries(GUIDE)) {
    for (const id of [...TOPIC_IDS, 'unknown', 'unsure', 'greeting']) {
      assert.deepEqual(figuresOf(articles[id].text), figuresOf(GUIDE.en.articles[id].text));
      assert.doesNotMatch(articleOn(id, GUIDE[language], defaultReference).text, /undefined|[{}]/);
    }
    for (const [key, text] of Object.entries(GUIDE.en.sentences))
      assert.deepEqual(figuresOf(sentences[key]), figuresOf(text));
    assert.deepEqual(
      cues.filter((cue) => !STEMS[language][cue]),
      [],
    );
  }
});

test('every article has a meaning that leads to it, and every meaning an article', () => {
  assert.deepEqual(new Set(MEANINGS.map(([id]) => id)), new Set(TOPIC_IDS));
});

test('no two cues of a language have stems that come out spelt the same', () => {
  for (const [language, stems] of Object.entries(STEMS)) {
    const cueOf = new Map();
    for (const [cue, list] of Object.entries(stems)) {
      for (const stem of list.split(' ')) {
        const spelt = wordsOf(stem).join(' ');
        assert.equal(cueOf.get(spelt) ?? cue, cue, `${language}: ${stem}`);
        cueOf.set(spelt, cue);
      }
    }
  }
});

test("an article follows the operator's rule table", () => {
  const rules = defaultReference.rules.map((rule) =>
    rule.id === 'medical' ? { ...rule, term: { ...rule.term, count: 20 } } : rule,
  );
  assert.match(
    articleOn('medical', GUIDE.en, { ...defaultReference, rules }).text,
    /within 20 days of entry/,
  );
});

test('a question loses the names in the documents, long numbers and emails, and keeps the rest', () => {
  const fields = { surname: 'GʻULOMOV', givenNames: 'BOTIR ALI', surnameCyrillic: 'ГУЛОМОВ' };
  assert.equal(
    anonymous(
      "Я Botir G'ulomov, паспорт Гуломова FA0012345, +7 (900) 123-45-67, b@mail.example, १२३४५६७. 90 дней в 2027?",
      [{ fields }],
    ),
    'Я … …, паспорт … …, +…, … …. 90 дней в 2027?',
  );
});
