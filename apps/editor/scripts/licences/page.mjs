import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { notices } from './notices.cjs';

export const PAGE = fileURLToPath(new URL('../../../../docs/licences.md', import.meta.url));

const MARKER = '<!-- `npm run licences` writes the rest of this page. -->';

const link = ({ name, source }) => `[${name}](${source})`;
const code = (name) => `\`${name}\``;

function byLicence(entries) {
  const licences = [...new Set(entries.map(({ licence }) => licence))].sort();
  const namesOf = (wanted) => entries.filter(({ licence }) => licence === wanted).map(({ name }) => code(name));
  return licences.map((licence) => `- **${licence}:** ${namesOf(licence).join(', ')}`).join('\n');
}

/** The docs' page, with its lists as they should be. */
export async function licencesPage() {
  const all = notices();
  const inGroup = (wanted) => all.filter(({ group }) => group === wanted);
  const codecs = inGroup('codecs').map(
    (each) => `${link(each)} | ${each.licence} | ${each.within.map(code).join(', ')}`,
  );
  const parts = [
    readFileSync(PAGE, 'utf8').split(MARKER)[0] + MARKER,
    '## C libraries in the codecs',
    ['Library | Licence | Compiled into', '--- | --- | ---', ...codecs].join('\n'),
    '## Fonts',
    byLicence(inGroup('fonts')),
    '## Packages',
    byLicence(inGroup('libraries')),
  ];
  return format(parts.join('\n\n'), { ...(await resolveConfig(PAGE)), parser: 'markdown' });
}
