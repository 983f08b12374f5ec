const CYRILLIC = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const LATIN = 'a,b,v,g,d,e,yo,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya'.split(',');

/** Spells a Russian name for someone who can't read or type Cyrillic. */
export function transliterate(text) {
  return text.replace(/[а-яё]/gi, (letter) => {
    const spelling = LATIN[CYRILLIC.indexOf(letter.toLowerCase())];
    return letter === letter.toLowerCase()
      ? spelling
      : spelling.replace(/^./, (first) => first.toUpperCase());
  });
}
