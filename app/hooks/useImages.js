import { useAccount } from './useAccount';

/** The open account's `add(uri, edit?)`, `bytes(id)`, `dataUri(id)` and `thumbnailUri(id)`. */
export const useImages = () => useAccount()?.images;
