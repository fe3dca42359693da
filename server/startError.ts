/** Stops the start. Its message says what to do, and is shown with no stack. */
export class StartError extends Error {}

export const explainListenFailure = (
  error: unknown,
  {host, port}: {host: string; port: number},
  portSetting: string = 'PORT',
): unknown => {
  switch ((error as NodeJS.ErrnoException).code) {
    case 'EADDRINUSE':
      return new StartError(
        `Port ${port} is taken, so stop the program that uses it or set ${portSetting} to another.`,
      );
    case 'EACCES':
      return new StartError(
        `This user may not listen on port ${port}, so set ${portSetting} to 1024 or higher.`,
      );
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new StartError(
        `${host} is not an address of this machine, so set HOST to one that is, such as 127.0.0.1.`,
      );
    default:
      return error;
  }
};
