import { notices, problems, toProblem, type MessageValues, type Notice } from '@video-stamp/model';
import { createInstance } from 'i18next';

/** What only the command line has to say. */
const cli = {
  'no-browser':
    'Chrome or Chromium is needed, and none was found. Install one (https://www.google.com/chrome/, or "sudo apt install chromium"), or set CHROME_PATH to its program.',
  'browser-failed':
    'The browser at {{path}} did not start ({{detail}}). Set CHROME_PATH to a Chrome or Chromium that works.',
  'no-webkit':
    'The webkit host runs on Linux and needs packages that are missing. On Debian or Ubuntu: sudo apt install {{packages}}',
  'webkit-failed': 'WebKitGTK at {{path}} did not start ({{detail}}).',
  'not-built': '{{path}} is missing. Run "npm run build" first.',
  'port-in-use': 'Port {{port}} is in use. If Video Stamp is already running, open {{url}}. Otherwise pass --port.',
  'bad-port': 'A port is a whole number from 0 to 65535.',
  serving: 'Video Stamp is at {{url}} (Ctrl-C stops it)',
  'serving-payments': 'The sandbox payment backend is at {{url}} (Ctrl-C stops it). It takes no money.',
  'bad-rate-limit': 'A rate limit is a whole number of requests a minute, or 0 for no limit.',
  'needs-tls': 'Plain HTTP is served on loopback only. To listen on {{host}}, pass --tls-cert and --tls-key.',
  'data-before-command': 'Put --data after "payments".',
  'half-of-tls': 'Pass both --tls-cert and --tls-key.',
  'backend-failed': 'The payment backend cannot start with its data in {{place}}: {{detail}}',
  'cannot-listen': 'The payment backend cannot listen on {{host}}, port {{port}}: {{detail}}',
  'cannot-read': '{{path}} cannot be read: {{detail}}',
  'cannot-write': '{{path}} cannot be written: {{detail}}',
  'not-a-file': '{{path}} is not a file.',
  'bad-anchor': 'Choose one of: {{anchors}}.',
  'bad-shift': 'Give days, hours, minutes and seconds in that order, as in +1h30m, -2d or 45s, up to 100 years.',
  'bad-watermark': '{{path}} cannot be the watermark. {{detail}}',
  'no-watermark': '--no-time and --watermark-anchor need one of --watermark, --logo and --template.',
  'empty-folder': '{{path}} holds no photos or clips.',
  'folder-is-output': '{{path}} is the output folder, so a second run would stamp the copies. Choose another --out.',
  'job-syntax': '{{path}}, line {{line}}, column {{column}}: {{detail}}.',
  'job-repeated-field': '{{path}}, line {{line}}, column {{column}}: "{{detail}}" is given twice.',
  'job-encoding': '{{path}}, line {{line}}: this is not UTF-8 text. Save the file as UTF-8.',
  'unknown-extension': '{{path}} must end in one of: {{extensions}}.',
  'output-exists': '{{path}} already exists. Pass --force to replace it.',
  'output-is-source': '{{path}} is a source, and a source is never replaced. Choose another output.',
  'output-repeated': '{{path}} is the output of an earlier job. Choose another output.',
} as const;

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { cli, notices, problems } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const say = (code: keyof typeof cli, values?: MessageValues): string =>
  i18n.t(code, { ns: 'cli', replace: values });

/** An error whose message is ready to be shown. */
export class CliError extends Error {
  constructor(code: keyof typeof cli, values?: MessageValues) {
    super(say(code, values));
  }
}

export const wordNotice = ({ code, values, file }: Notice): string =>
  (file === undefined ? '' : `${file}: `) + i18n.t(code, { ns: 'notices', replace: values });

export function wordError(error: unknown): string {
  if (error instanceof CliError) return error.message;
  const { code, values } = toProblem(error);
  return i18n.t(code, { ns: 'problems', replace: values });
}
