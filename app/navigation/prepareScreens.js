import * as kit from '../components/kit';
import { formatMoney } from '../i18n/formats';
import { prepareLaterScreens } from '../screens/later';
import { evaluateWhenIdle } from '../utils/evaluateWhenIdle';
import { whenIdle } from '../utils/scheduling';
import { preparations } from './features';

// The first use of each loads its locale's data.
const prepareIntl = () => formatMoney(0).localeCompare('');

/** Does in idle moments what would otherwise be done inside a first tap. A step that fails is left to that tap. */
export async function prepareScreens() {
  for (const prepare of [prepareLaterScreens, () => evaluateWhenIdle(kit), prepareIntl, ...preparations])
    await whenIdle()
      .then(prepare)
      .catch(() => {});
}
