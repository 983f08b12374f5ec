import { useState } from 'react';
import { Stack } from '../kit';
import { viewfinder } from '../../theme/palette';

/** The dark room that a page is viewed in. `children(box)` draws into it once its size is known. */
export function PageStage({ children }) {
  const [box, setBox] = useState(null);
  return (
    <Stack
      flex={1}
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
      backgroundColor={viewfinder.ground}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setBox(nativeEvent.layout)}
    >
      {box ? children(box) : null}
    </Stack>
  );
}
