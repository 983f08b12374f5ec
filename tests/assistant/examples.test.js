import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { findTopics } from '../../domain/assistant/findTopics.js';
import { GUIDE } from '../../domain/assistant/guide/index.js';

for (const language of Object.keys(GUIDE)) {
  test(`the example questions that the app offers in ${language} get their articles`, () => {
    const file = new URL(`../../app/i18n/${language}/assistant.json`, import.meta.url);
    const { next, stay, medical } = JSON.parse(readFileSync(file, 'utf8')).examples;
    assert.deepEqual(
      [next, stay, medical].map((question) => findTopics(question, language)[0]?.id),
      ['nextStep', 'stay', 'medical'],
    );
  });
}
