export const space = { none: 0, xs: 4, sm: 8, md: 16, true: 16, lg: 24, xl: 32, xxl: 48 };
// No name here may also be a colour in the palette: Tamagui would resolve it to the colour.
export const radius = { input: 8, true: 12, panel: 16, pill: 24 };
export const CONTROL_HEIGHT = 48;
export const COLUMN_WIDTH = 480;
// The opacity of a control that is pressed or disabled.
export const DIMMED = 0.6;

// One family a weight, since that is how Android finds a bundled font.
export const fontFamilies = { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold' };
