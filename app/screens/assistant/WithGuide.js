import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../languages/index.js';
import { createOnDemand } from '../createOnDemand';

function loaderOf({ code, loadAssistant }) {
  const { onDemand } = createOnDemand(async () => {
    const { guide } = await loadAssistant();
    return { Loaded: ({ children }) => children(guide) };
  });
  return [code, onDemand('Loaded')];
}

const LOADERS = Object.fromEntries(LANGUAGES.map(loaderOf));

/** Shows `children(guide)` once the guide in the worker's language is loaded. */
export function WithGuide({ children }) {
  const Loader = LOADERS[useTranslation().i18n.language];
  return <Loader>{children}</Loader>;
}
