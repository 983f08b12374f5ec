import { Share } from 'react-native';
import { asErrand, handOver } from '../platform/errands';

export const LINK_IS_COPIED = false;
// iOS answers when its sheet closes, and Android before its own has opened.
export const passLink = (url) => asErrand(() => handOver(() => Share.share({ message: url })));
