import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';

/** The default export of each file in kinds/. It throws an Error whose message is for the user. */
type Inspector = (argument: string) => unknown;

const KINDS_DIRECTORY = join(__dirname, 'kinds');

function listKinds(): string[] {
  return readdirSync(KINDS_DIRECTORY)
    .filter(fileName => /^[a-z-]+\.ts$/.test(fileName))
    .map(fileName => basename(fileName, '.ts'));
}

async function inspectArgument([kind, ...words]: string[]): Promise<void> {
  const kinds = listKinds();
  if (!kinds.includes(kind) || words.length === 0) {
    throw new Error(
      `Usage: npm run --silent inspect -- KIND ARGUMENT\nKIND is one of: ${kinds.join(', ')}`,
    );
  }
  const inspect: Inspector = require(join(KINDS_DIRECTORY, kind)).default;
  console.log(JSON.stringify(await inspect(words.join(' ')), null, 2));
}

inspectArgument(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
