// The browser's Back belongs to the navigator, and screens outside it have buttons of their own.
export function useBackButton() {}
