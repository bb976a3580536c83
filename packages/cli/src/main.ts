import { constants } from 'node:os';
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../package.json';
import { DEFAULT_DATA, DEFAULT_RATE_LIMIT } from './backend';
import { inspect } from './commands/inspect';
import { DEFAULT_PAYMENTS_PORT, payments } from './commands/payments';
import { render } from './commands/render';
import { DEFAULT_PORT, serve } from './commands/serve';
import { stamp } from './commands/stamp';
import { DEFAULT_HOST, HOSTS } from './hosts/table';
import { LOOPBACK } from './listen';
import { say, wordError } from './messages';
import { STAMP_OPTIONS } from './stamp/options';

const MAX_PORT = 65535;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) throw new InvalidArgumentError(say('bad-port'));
  return Number(text);
}

function parseRateLimit(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError(say('bad-rate-limit'));
  return Number(text);
}

const dataOption = new Option('--data <dir>', "the folder of the payment backend's database").default(DEFAULT_DATA);
const rateLimitOption = new Option(
  '--rate-limit <number>',
  'payment requests a minute per address and route; 0 is no limit',
)
  .argParser(parseRateLimit)
  .default(DEFAULT_RATE_LIMIT);

// By default these end the process without its `exit` event, which is what removes partial files.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => process.exit(128 + constants.signals[signal]));
}
// The reader has gone, as after `| head`.
process.stdout.on('error', () => process.exit(1));

const program = new Command('video-stamp')
  .description('Stamps the capture time on videos and photos. With no command, opens the app in your browser.')
  .version(version)
  .showHelpAfterError('Run "video-stamp --help" for the commands.')
  .enablePositionalOptions()
  .option('--port <number>', 'the port to serve the app on; projects are kept per port', parsePort, DEFAULT_PORT)
  .option('--no-open', 'serve the app without opening a browser')
  .addOption(dataOption)
  .addOption(rateLimitOption)
  .action(serve);

program
  .command('inspect')
  .description("print each file's size, length and capture time as a line of JSON")
  .argument('<file...>', 'photos and videos')
  .action(inspect);

const withOptions = (command: Command, options: Option[]): Command =>
  options.reduce((sofar, option) => sofar.addOption(option), command);

const renderOptions = (): Option[] => [
  new Option('--host <name>', 'how to run the engine').choices(Object.keys(HOSTS)).default(DEFAULT_HOST),
  new Option('--force', 'replace outputs that exist; a source is never replaced'),
  new Option('--allow-modified', "stamp a file's modified time if it has no capture time"),
];

withOptions(program.command('stamp'), [...STAMP_OPTIONS, ...renderOptions()])
  .description('stamp each file with its own capture time, and print a line of JSON for each')
  .argument('<file...>', 'photos, clips, GIFs and folders of them')
  .showHelpAfterError('Run "video-stamp stamp --help" for the options.')
  .action(stamp);

withOptions(program.command('render'), renderOptions())
  .description('render the jobs in a file, and print a line of JSON for each')
  .argument('<jobs.json>', 'one job or an array of them')
  .action(render);

program
  .command('payments')
  .description('run the sandbox payment backend by itself')
  .option('--port <number>', 'the port to listen on', parsePort, DEFAULT_PAYMENTS_PORT)
  .option('--host <address>', 'the address to listen on; any but loopback needs TLS', LOOPBACK)
  .addOption(dataOption)
  .addOption(new Option('--database-url <url>', 'use PostgreSQL in place of --data').env('VIDEO_STAMP_DATABASE_URL'))
  .option('--tls-cert <file>', 'the certificate chain, in PEM')
  .option('--tls-key <file>', 'its private key, in PEM')
  .addOption(rateLimitOption)
  .option('--trust-proxy <addresses>', 'proxies whose X-Forwarded-For names the client')
  .hook('preAction', (command) => {
    // Before the command's name it is the app's option, and purchases would go to the default folder unnoticed.
    if (program.getOptionValueSource('data') === 'cli') command.error(say('data-before-command'));
  })
  .action(payments);

await program.parseAsync().catch((error: unknown) => {
  process.stderr.write(`${wordError(error)}\n`);
  process.exitCode = 1;
});
