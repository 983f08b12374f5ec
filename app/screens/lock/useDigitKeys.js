// A phone has only the keys on the screen.
export function useDigitKeys() {}
