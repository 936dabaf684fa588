/** `at name (location:line:column)` as Hermes and V8 print it; the name and its parentheses are optional. */
const STACK_FRAME_PATTERN = /^\s+at (?:([\w$.<> ]+) \()?(.+):(\d+):(\d+)\)?$/;

/**
 * Returns the error's stack as `name (file:line:column)` lines.
 * The message is left out, because it can quote a token, an address or a position. Directories and queries are left out,
 * because a bundle's path holds an id that is unique to the installation.
 */
export function getStackFrames(error: Error): string[] {
  const stack = (error.stack ?? '').replace(error.message, '');
  return stack.split('\n').flatMap(line => {
    const match = STACK_FRAME_PATTERN.exec(line);
    if (!match) {
      return [];
    }
    const [
      ,
      functionName = 'anonymous',
      location = '',
      lineNumber,
      columnNumber,
    ] = match;
    const fileName = location.replace(/\?.*/, '').replace(/.*[/\\ ]/, '');
    return [`${functionName} (${fileName}:${lineNumber}:${columnNumber})`];
  });
}
