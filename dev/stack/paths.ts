import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** cargo reads `.cargo/config.toml` only when it runs here. */
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const STORAGE_ROOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.storage');
export const WEBPACK_CONFIG_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/preview/webpack.config.js',
);

/** Resolves a command-line path against the directory in which npm was called. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
