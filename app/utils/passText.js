import { Share } from 'react-native';
import { withSystemScreen, openOtherApp } from './systemScreens';

export const TEXT_IS_COPIED = false;
// iOS answers when its sheet closes, and Android before its own has opened.
export const passText = (text) => withSystemScreen(() => openOtherApp(() => Share.share({ message: text })));
