import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

function writeOpenApiFile(): void {
  const document = execFileSync('cargo', ['run', '--', 'openapi'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  writeFileSync(OPENAPI_PATH, document);
}

async function writeTypesAndSchemas(): Promise<void> {
  // The generator is published only as an ES module.
  const {createClient} = await import('@hey-api/openapi-ts');
  await createClient({
    input: OPENAPI_PATH,
    output: path.join(ROOT_DIRECTORY, 'src/generated'),
    plugins: [
      '@hey-api/typescript',
      {name: 'zod', requests: false, responses: false},
    ],
    logs: {file: false},
  });
}

writeOpenApiFile();
writeTypesAndSchemas().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
