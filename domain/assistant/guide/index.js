import en from './en.json' with { type: 'json' };
import hi from './hi.json' with { type: 'json' };
import ky from './ky.json' with { type: 'json' };
import ru from './ru.json' with { type: 'json' };
import tg from './tg.json' with { type: 'json' };
import uz from './uz.json' with { type: 'json' };

/**
 * Each language's `articles`, and the `stems` by which each cue is recognised. A stem is a whole word, a word's
 * beginning (`patent*`), or several in a row (`bank_card*`). The cue `elsewhere` marks subjects that the guide
 * lacks, and `plain` words that say nothing of the subject.
 */
export const GUIDE = { ru, uz, tg, ky, hi, en };
