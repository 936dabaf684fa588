/** Writes the release bundles of both platforms, compiled to Hermes bytecode, into build/. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmarks'];

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.includes(
      path.relative('.', source).split(path.sep)[0],
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  const bundleArguments = [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...bundleArguments],
    {stdio: 'inherit'},
  );
  assertNoDevelopmentSources(`${bundlePath}.map`);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(
    hermescPath,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`,
  );
}

buildBundle('android');
buildBundle('ios');
