import { Share } from 'react-native';

export const LINK_IS_COPIED = false;
export const passLink = (url) => Share.share({ message: url });
