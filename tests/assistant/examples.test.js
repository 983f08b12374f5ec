import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { findTopics } from '../../domain/assistant/findTopics.js';
import { GUIDE } from '../../domain/assistant/guides.js';
import { SUGGESTIBLE } from '../../domain/assistant/suggestions.js';

for (const language of Object.keys(GUIDE)) {
  test(`the questions that the app suggests in ${language} get their topics when typed too`, () => {
    const file = new URL(`../../languages/${language}/screens/assistant.json`, import.meta.url);
    const { suggested } = JSON.parse(readFileSync(file, 'utf8'));
    assert.deepEqual(
      SUGGESTIBLE.map((topic) => findTopics(suggested[topic], language).ids[0]),
      SUGGESTIBLE,
    );
  });
}
