/** Without this, the next account would open on the last one's screen.  */
export const forgetAddress = () => window.history.replaceState(null, '', '/');
