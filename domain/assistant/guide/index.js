import en from './en.json' with { type: 'json' };
import hi from './hi.json' with { type: 'json' };
import ky from './ky.json' with { type: 'json' };
import ru from './ru.json' with { type: 'json' };
import tg from './tg.json' with { type: 'json' };
import uz from './uz.json' with { type: 'json' };

/** Each language's `articles`, and the `sentences` with which an answer opens. */
export const GUIDE = { ru, uz, tg, ky, hi, en };
