import type { DisplayFormat } from '../../domain/format/displayFormat';
import { formatDayAndTime } from '../../domain/format/formatTime';
import { convertEpochToLocalMs } from '../../domain/time/localTimestamp';
import type { HubConnectionFailure } from '../../storage/hub/manageHubs';

export const CONNECTION_FAILURE_TEXTS: Record<HubConnectionFailure, string> = {
  passwordRequired: 'This hub needs a user name and password.',
  wrongPassword: 'Wrong user name or password.',
  unreachable: "Nothing answers at this address. Check that the hub is on and that you're on its Wi-Fi.",
  notAHub: "A device answers at this address, but it isn't a dashcam hub.",
  permissionDenied: 'Allow local network access for this app in Settings, then try again.',
};

export function formatLastSeen(lastSeenAt: number, format: DisplayFormat, currentLocalMs: number): string {
  const localMs = convertEpochToLocalMs(lastSeenAt);
  return `Last seen: ${formatDayAndTime(localMs, format, currentLocalMs)}`;
}
