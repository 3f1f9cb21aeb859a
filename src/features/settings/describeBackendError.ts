import { MAX_LINKED_DEVICE_COUNT } from '../../../protocol/devices';
import { formatCount } from '../../domain/format/formatMeasurement';
import { BackendError, type BackendErrorCode } from '../../services/backendError';

const ERROR_MESSAGES: Partial<Record<BackendErrorCode, string>> = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  invalid_code: "That code didn't work. Check it, or get a new one.",
  own_pairing_code: 'That code is from this device. Enter it on your other device.',
  sign_in_required: 'You were signed out. Sign in again.',
  not_linked: 'This device was unlinked. Turn on cloud sync to start again.',
  not_found: 'That device is already unlinked.',
  device_limit_reached: `You can link up to ${MAX_LINKED_DEVICE_COUNT} devices. Unlink one first.`,
  record_limit_reached: 'Together these devices have more annotations and templates than sync can hold.',
  mail_not_sent: "The email couldn't be sent. Check the address and try again.",
};

export function describeBackendError(error: unknown): string {
  if (!(error instanceof BackendError))
    return "Couldn't save on this device. Free up some space and try again.";
  if (error.code !== 'rate_limited')
    return ERROR_MESSAGES[error.code] ?? 'The server has a problem. Try again later.';
  const minutes = Math.max(Math.ceil(error.retryAfterMs / 60_000), 1);
  const delayText =
    minutes > 90 ? formatCount(Math.ceil(minutes / 60), 'hour') : formatCount(minutes, 'minute');
  return `Too many tries. Try again in ${delayText}.`;
}
