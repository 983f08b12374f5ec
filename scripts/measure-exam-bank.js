// Prints how near the bank's wording is to the test centre's, and what each guessing trick gains.
import { examLikeItems, items } from './lib/examBank.js';
import { measureLikeness } from './lib/examLikeness.js';
import { measureTricks } from './lib/examTricks.js';

console.log(`${items.length} items, of which ${examLikeItems.length} are exam-like:`);
console.table(measureLikeness(examLikeItems));
console.log('Points by which a trick passes a part more often than guessing. Exam-like items:');
console.table(measureTricks(examLikeItems));
console.log('The whole bank:');
console.table(measureTricks(items));
