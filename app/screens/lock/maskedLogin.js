/** Enough of a login for its owner to know it, and too little for a stranger to call or guess at. */
export function maskedLogin(login) {
  const isPhone = /^[\d\s+().-]+$/.test(login);
  const signs = [...(isPhone ? login.replace(/\D/g, '') : login)];
  const shown = signs.length < 6 ? 1 : 2;
  return isPhone ? `•••${signs.slice(-shown).join('')}` : `${signs.slice(0, shown).join('')}•••`;
}
