// Japanese Excel takes the full-width signs too. An apostrophe gets another, so that a reader can always drop the first.
const FORMULA = /^[\s=+\-@＝＋－＠'#]/;
const TRUTH = /^(true|false|wahr|falsch|vrai|faux|verdadero|falso)$/i;
// No number or date is written with an underscore or ends as a media file does.
const SURELY_TEXT = /_|\.(jpe?g|png|gif|hei[cf]|avif|webp|mp4|m4v|mov|mkv|webm|m2?ts|ts|3gp|avi)$/i;

/** Our own sentence, which may quote a name. Where Excel splits at semicolons, what follows one starts a cell. */
export function proseCell(text: string): string {
  const parted = text.replace(/;(?=[=+\-@"])/g, '; ');
  return FORMULA.test(parted) ? `'${parted}` : parted;
}

/** With an apostrophe before it wherever a spreadsheet could take it for a formula, a number, a date or a truth. */
export function nameCell(name: string): string {
  const couldBeValue = TRUTH.test(name.trim()) || (/\p{Nd}/u.test(name) && !SURELY_TEXT.test(name));
  return FORMULA.test(name) || couldBeValue ? `'${name}` : name;
}
