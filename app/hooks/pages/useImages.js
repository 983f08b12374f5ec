import { useAccount } from '../useAccount';

/** The open account's images: see services/images/images.js. */
export const useImages = () => useAccount()?.images;
