import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { HubProtocolName } from '../src/domain/hub/hubProtocols';
import { createEventsCatalog, createTeslausbCatalog, type HubCatalog } from './hub/hubCatalog';

export const FAKE_HUB_USERNAME = 'owner';

export type FakeHubOptions = {
  /** Holds `TeslaCam`. It is read again for every listing. */
  driveDirectory: string;
  protocol: HubProtocolName;
  port?: number;
  /** Requires Basic authentication as `FAKE_HUB_USERNAME`. */
  password?: string;
};

/** `drop` closes the connection after half of the body, and `stall` keeps it open without sending more. */
export type FileFault = 'drop' | 'stall' | 'notFound' | 'serverError' | 'oversize';

/** Assign these at any time. */
type FakeHubFaults = {
  /** Closes every connection without a response. */
  isOffline?: boolean;
  listingText?: string;
  /** Called for each GET of a file. It can also delay the response. */
  beforeFile?: (urlPath: string) => FileFault | undefined | Promise<FileFault | undefined>;
};

export type FakeHub = {
  url: string;
  faults: FakeHubFaults;
  /** Every request so far except CORS preflights, as "GET /events". */
  requests: string[];
  close(): Promise<void>;
};

const LISTING_PATHS = { events: '/events', teslausb: '/cgi-bin/videolist.sh' };
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'authorization, range',
  'access-control-max-age': '3600',
  'cache-control': 'no-store',
};

async function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  filePath: string,
  fault?: FileFault,
): Promise<unknown> {
  const sizeBytes = statSync(filePath, { throwIfNoEntry: false })?.size;
  if (sizeBytes === undefined || fault === 'notFound') return response.writeHead(404).end();
  if (fault === 'serverError') return response.writeHead(500).end();
  if (fault === 'oversize') return response.end(Buffer.alloc(sizeBytes * 2 + 1));
  const [rangeText, startText, endText] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '') ?? [];
  const start = Number(startText ?? 0);
  const end = Math.min(endText ? Number(endText) : Infinity, sizeBytes - 1);
  if (rangeText && start > end)
    return response.writeHead(416, { 'content-range': `bytes */${sizeBytes}` }).end();
  if (rangeText) response.setHeader('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  response.writeHead(rangeText ? 206 : 200, { 'accept-ranges': 'bytes', 'content-length': end - start + 1 });
  if (request.method === 'HEAD' || sizeBytes === 0) return response.end();
  const lastOffset = fault ? Math.floor((start + end) / 2) : end;
  await pipeline(createReadStream(filePath, { start, end: lastOffset }), response, { end: !fault });
  return fault === 'drop' && response.socket?.end();
}

/** A hub on 127.0.0.1 that serves a directory with either protocol. */
export async function startFakeHub({
  driveDirectory,
  protocol,
  port = 0,
  password,
}: FakeHubOptions): Promise<FakeHub> {
  const createCatalog = (): HubCatalog =>
    (protocol === 'events' ? createEventsCatalog : createTeslausbCatalog)(driveDirectory);
  const authorization = `Basic ${Buffer.from(`${FAKE_HUB_USERNAME}:${password}`).toString('base64')}`;
  const faults: FakeHubFaults = {};
  const requests: string[] = [];
  let catalog = createCatalog();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    if (faults.isOffline) return response.destroy();
    response.setHeaders(new Map(Object.entries(CORS_HEADERS)));
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    const urlPath = decodeURIComponent(request.url ?? '');
    requests.push(`${request.method} ${urlPath}`);
    if (password !== undefined && request.headers.authorization !== authorization) {
      return response.writeHead(401, { 'www-authenticate': 'Basic realm="hub"' }).end();
    }
    if (protocol === 'teslausb' && urlPath === '/cgi-bin/config.sh') return response.end('{"has_cam":"yes"}');
    if (urlPath === LISTING_PATHS[protocol]) {
      if (request.method === 'GET') catalog = createCatalog();
      return response.end(faults.listingText ?? catalog.listingText);
    }
    const filePath = catalog.filePathsByUrlPath.get(urlPath);
    if (!filePath) return response.writeHead(404).end();
    return sendFile(
      request,
      response,
      filePath,
      request.method === 'GET' ? await faults.beforeFile?.(urlPath) : undefined,
    );
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults,
    requests,
    async close() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
