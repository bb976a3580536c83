import { LANGUAGES, problems } from '@video-stamp/model';
import { i18n, problemParts, problemText } from '.';
import app from '../../app.json';
import { whenText } from './dates';
import { en } from './en';
import { lengthText, pointText } from './times';

const OTHERS = LANGUAGES.filter((language) => language !== 'en');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join(' ');

/** Each key that a language needs, with its English text. Nothing counts to a million, where some have a further form. */
function needed(language) {
  const rules = new Intl.PluralRules(language);
  const forms = [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)))];
  const english = new Map(flatten(en));
  return new Map(
    [...english].flatMap(([key, text]) => {
      if (key.endsWith('_one')) return [];
      if (!key.endsWith('_other')) return [[key, text]];
      return forms.map((form) => key.replace(/other$/, form)).map((plural) => [plural, english.get(plural) ?? text]);
    }),
  );
}

afterEach(() => i18n.changeLanguage('en'));

test.each(OTHERS)('%s has every key, plural form and placeholder of English, and no others', (language) => {
  const wanted = needed(language);
  const texts = new Map(flatten(i18n.getDataByLanguage(language)));
  const faults = [...wanted].flatMap(([key, english]) => {
    if (!texts.get(key)) return [`missing ${key}: ${english}`];
    return placeholders(texts.get(key)) === placeholders(english) ? [] : [`wrong placeholders in ${key}: ${english}`];
  });
  const strays = [...texts.keys()].filter((key) => !wanted.has(key)).map((key) => `stray ${key}`);
  expect([...faults, ...strays]).toEqual([]);
});

test.each(OTHERS)('a problem has a headline and a reason in %s wherever it does in English', async (language) => {
  const split = () => Object.keys(problems).filter((code) => problemParts({ code })[1]);
  const inEnglish = split();
  await i18n.changeLanguage(language);
  expect(split()).toEqual(inEnglish);
});

test.each([
  ['fr', 'unexpected', ['Une erreur est survenue', 'E7']],
  ['ja', 'unexpected', ['問題が発生しました', 'E7']],
  ['ja', 'empty-file', ['このファイルは開けません', '中身が空です。']],
])('%s splits %s at its own punctuation', async (language, code, parts) => {
  await i18n.changeLanguage(language);
  expect(problemParts({ code, values: { detail: 'E7' } })).toEqual(parts);
});

test('numbers take the decimal mark of the language', async () => {
  await i18n.changeLanguage('de');
  expect([lengthText(2500), pointText(63_200)]).toEqual(['2,5 s', '1:03,20']);
  expect(problemText({ code: 'music-offset-past-end', values: { seconds: '2.5' } })).toContain('2,5 Sekunden');
});

test.each([
  ['en', '5 Mar, 14:07'],
  ['es', '5 mar, 14:07'],
  ['de', '5. März, 14:07'],
  ['fr', '5 mars, 14:07'],
  ['ja', '3月5日 14:07'],
])('a date in %s reads %s', async (language, text) => {
  await i18n.changeLanguage(language);
  expect(whenText(new Date(2024, 2, 5, 14, 7).getTime())).toBe(text);
});

test('the phones are told of every language, with its permission texts', () => {
  const { plugins, locales } = app.expo;
  expect(plugins.find(([name]) => name === 'expo-localization')[1].supportedLocales).toEqual(LANGUAGES);
  for (const language of OTHERS)
    expect(Object.keys(locales[language].ios)).toEqual([
      'NSPhotoLibraryUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
});
