/** Quotes `value` as one POSIX shell argument, unless it needs no quoting. */
function quoteArgument(value: string): string {
  return /^[\w@%+:,./-]+$/.test(value)
    ? value
    : `'${value.replaceAll("'", "'\\''")}'`;
}

/** Returns the commands that add a computer to the account, in order. */
export function getSetupCommands(
  hubUrl: string,
  email: string,
): Record<'install' | 'login' | 'serve', string> {
  return {
    install: 'pipx install ./desktop',
    login: `reachdeck login --hub ${quoteArgument(hubUrl)} --email ${quoteArgument(email)}`,
    serve: 'reachdeck serve',
  };
}
