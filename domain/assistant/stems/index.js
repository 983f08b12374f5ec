import en from './en.json' with { type: 'json' };
import hi from './hi.json' with { type: 'json' };
import ky from './ky.json' with { type: 'json' };
import ru from './ru.json' with { type: 'json' };
import tg from './tg.json' with { type: 'json' };
import uz from './uz.json' with { type: 'json' };

/**
 * The stems by which each cue is recognised in each language. A stem is a whole word, a word's beginning
 * (`patent*`), or several in a row (`bank_card*`). The cue `elsewhere` marks subjects that the guide lacks,
 * `aside` those that are as often mentioned in passing, and `plain` and `courtesy` words that name no subject.
 */
export const STEMS = { ru, uz, tg, ky, hi, en };
