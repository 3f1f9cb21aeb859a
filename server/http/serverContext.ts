import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database';
import type { Mailer } from '../mailer';

export type ServerContext = { database: Database; mailer: Mailer; getCurrentTime: () => Date };

export type RoutePlugin = FastifyPluginAsyncZod<ServerContext>;
