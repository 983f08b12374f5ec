// gesture-handler and reanimated are a megabyte of JavaScript, so they come with the first part that needs them.
import { useEffect, useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { fittedSize } from '../../../domain/pages/geometry.js';
import { StoredImage } from '../StoredImage';

// Handed to the parts, since what two late chunks both import is moved into the start-up bundle.
const SHARED = { StoredImage, Svg, Path };

let parts = null;

/** `Still` shows the same picture without gestures, to a browser that lost the network on its first visit. */
function onDemand(name, Still) {
  return function OnDemand(props) {
    const [Part, setPart] = useState(() => parts?.[name]);
    useEffect(() => {
      import('./parts').then(
        (loaded) => {
          parts = loaded;
          setPart(() => parts[name]);
        },
        () => setPart(() => Still),
      );
    }, []);
    return Part ? <Part {...SHARED} {...props} /> : null;
  };
}

const StillPage = ({ page, box, label }) => (
  <StoredImage testID="viewer-image" imageId={page.imageId} label={label} {...fittedSize(page, box)} />
);

export const CornerFrame = onDemand('CornerFrame', StillPage);
export const DragArea = onDemand('DragArea', ({ children }) => children);
export const ZoomablePage = onDemand('ZoomablePage', StillPage);
