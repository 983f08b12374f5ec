// A browser downloads into its own folder, and its print dialog also saves.
export const DESTINATIONS = ['folder'];
