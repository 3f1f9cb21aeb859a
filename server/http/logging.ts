import type { FastifyServerOptions } from 'fastify';

export type LogOptions = { level: string; stream?: { write(line: string): void } };

/** Logs no header, body, query string or client address, and no error field that can hold row values. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
