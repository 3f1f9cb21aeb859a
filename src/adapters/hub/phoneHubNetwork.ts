import { File } from 'expo-file-system';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import type { ContainerFiles } from '../../services/containerFiles';
import type { HubCandidate, HubNetwork } from '../../services/hubNetwork';
import { sendHubRequest } from './sendHubRequest';
import { toDownloadError } from './toDownloadError';

/** Listed as `_http._tcp` under `NSBonjourServices` in the app config. */
const SERVICE_TYPE = { type: 'http', protocol: 'tcp' };
const DISCOVERY_DURATION_MS = 5_000;
/** Long enough to read and answer the iOS prompt. */
const PERMISSION_TIMEOUT_SECONDS = 30;

/** teslausb announces no service. These are its addresses on a home network and as an access point. */
const TESLAUSB_CANDIDATES: HubCandidate[] = [
  { url: 'http://teslausb.local', name: 'teslausb' },
  { url: 'http://192.168.66.1', name: 'teslausb' },
];

function toCandidate({ name, host, port, ipv4 }: Service): HubCandidate {
  return { url: `http://${ipv4[0] ?? host}:${port}`, name };
}

async function discoverCandidates(onCandidate: (candidate: HubCandidate) => void): Promise<void> {
  TESLAUSB_CANDIDATES.forEach((candidate) => onCandidate(candidate));
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', (service) => onCandidate(toCandidate(service)));
  zeroconf.scan(SERVICE_TYPE);
  await new Promise((resolve) => setTimeout(resolve, DISCOVERY_DURATION_MS));
  zeroconf.stop();
  zeroconf.removeDeviceListeners();
}

async function requestPermission(): Promise<boolean> {
  const zeroconf = new Zeroconf();
  const status = await zeroconf
    .checkLocalNetworkAccess({ ...SERVICE_TYPE, timeout: PERMISSION_TIMEOUT_SECONDS })
    .catch(() => 'unknown');
  zeroconf.removeDeviceListeners();
  return status !== 'denied';
}

export function createPhoneHubNetwork(files: ContainerFiles): HubNetwork {
  return {
    requestPermission,
    discoverCandidates,
    sendRequest: sendHubRequest,
    async downloadFile({ url, headers }, destinationPath, { signal, onProgress }) {
      try {
        await File.downloadFileAsync(url, new File(files.getUri(destinationPath)), {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
      } catch (error) {
        throw toDownloadError(error, url, signal);
      }
    },
  };
}
