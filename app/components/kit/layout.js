import { styled, View } from '@tamagui/core';

export const Stack = styled(View, { flexDirection: 'column', minWidth: 0 });
export const Row = styled(View, { flexDirection: 'row', alignItems: 'center', minWidth: 0 });
