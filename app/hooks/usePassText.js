import { LINK_IS_COPIED, passLink } from '../services/sharing/passLink';

/** Copies a text in a browser. A phone shows its share sheet, which has Copy. */
export const usePassText = () => ({ passText: passLink, isCopied: LINK_IS_COPIED });
