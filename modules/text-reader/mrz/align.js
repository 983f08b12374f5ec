import { GRAMMARS, applyRule } from './grammar.js';
import { highest, range, sum } from './numbers.js';

// Step 4: choose the layout, the rows that belong to it and the column where each starts.
// A row may hold a stray mark at either end, or lack characters that are hidden.

// A cell that fits its rule scores about +2, and one that is empty or breaks it about -2.
const MISFIT = 0.02;
const scoreOf = (fit) => Math.log(MISFIT + fit) + 2;
const COST_OF_INDENT = 1.5;
const GREATEST_INDENT = 2;
// How far beyond what was followed a row may reach.
const GREATEST_OVERHANG = 8;

/** Gives the score of a row for a line's rules when it starts at a column. */
function createScorer(row) {
  const scoresByRule = new Map();
  function scoresFor(rule) {
    if (!scoresByRule.has(rule))
      scoresByRule.set(
        rule,
        row.map(({ chances }) => scoreOf(sum(applyRule(rule, chances)))),
      );
    return scoresByRule.get(rule);
  }
  return (rules, start) =>
    rules.reduce(
      (total, rule, column) => total + (scoresFor(rule)[start + column - row[0].column] ?? scoreOf(0)),
      0,
    );
}

function place(grammar, rows, scorers) {
  const first = Math.min(...rows.map((row) => row[0].column)) - GREATEST_OVERHANG;
  const last = Math.max(...rows.map((row) => row[row.length - 1].column)) + GREATEST_OVERHANG - grammar.width;
  const columns = range(first, Math.max(first, last) + 1);
  const scores = scorers.map((score, line) => columns.map((start) => score(grammar.rules[line], start)));

  const placements = columns.map((_, shared) => {
    const lines = scores.map((byStart) => {
      const nearby = range(
        Math.max(0, shared - GREATEST_INDENT),
        Math.min(columns.length, shared + GREATEST_INDENT + 1),
      );
      const options = nearby.map((at) => ({
        start: columns[at],
        score: byStart[at] - COST_OF_INDENT * Math.abs(at - shared),
      }));
      return highest(options, ({ score }) => score);
    });
    return {
      grammar,
      rows,
      starts: lines.map(({ start }) => start),
      score: sum(lines.map(({ score }) => score)),
    };
  });
  return highest(placements, ({ score }) => score);
}

/**
 * The best `{grammar, rows, starts, fit}` for neighbouring rows, top first; undefined for a single row.
 * `fit` is near 1 when every cell holds a character that may stand there.
 */
export function alignRows(rows) {
  const scorers = rows.map(createScorer);
  const placements = GRAMMARS.flatMap((grammar) =>
    range(0, Math.max(0, rows.length - grammar.lineCount + 1)).map((top) =>
      place(grammar, rows.slice(top, top + grammar.lineCount), scorers.slice(top, top + grammar.lineCount)),
    ),
  );
  const best = highest(placements, ({ score }) => score);
  return best && { ...best, fit: best.score / (scoreOf(1) * best.grammar.lineCount * best.grammar.width) };
}
