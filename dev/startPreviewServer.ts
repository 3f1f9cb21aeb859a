import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { PREVIEW_BUILD_DIRECTORY } from './paths';

/** Serves the output of `buildPreview` on loopback. */
export async function startPreviewServer(): Promise<{ url: string; close(): Promise<void> }> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: PREVIEW_BUILD_DIRECTORY });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
