import { useSetAtom, useStore } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CODE_LIFETIME_MINUTES } from '../../../../protocol/account';
import { formatDuration } from '../../../domain/format/formatTime';
import { colors } from '../../../domain/overlay/colors';
import { useServices } from '../../../services/services';
import { createPairingCodeAtom, linkedDevicesAtom } from '../../../storage/sync/linkedDevices';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { StateView } from '../../../ui/StateView';
import { StepList } from '../../../ui/StepList';
import { toastAtom } from '../../../ui/toast';
import { radius, spacing } from '../../../ui/tokens';
import { describeBackendError } from '../describeBackendError';
import { useLinkedDevices } from './useLinkedDevices';

type IssuedCode = { code: string; expiresAt: number; knownDeviceIds: string[] };

type CodeState =
  { status: 'loading' } | { status: 'failed'; message: string } | ({ status: 'ready' } & IssuedCode);

const DEVICE_POLL_INTERVAL_MS = 2_000;

const STEPS = [
  { title: 'On your other device, open Settings, then Linked devices' },
  { title: 'Turn on Cloud sync' },
  { title: 'Tap “Enter a code” and type this one' },
];

export function ShowCodeSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Your pairing code" isVisible={isVisible} onClose={onClose}>
      <PairingCodeLoader onLinked={onClose} />
    </Sheet>
  );
}

function PairingCodeLoader({ onLinked }: { onLinked: () => void }): ReactNode {
  const store = useStore();
  const { clock } = useServices();
  const [state, setState] = useState<CodeState>({ status: 'loading' });

  const requestCode = useCallback(() => {
    const expiresAt = clock.getEpochMs() + CODE_LIFETIME_MINUTES * 60_000;
    store.set(createPairingCodeAtom).then(
      (code) => {
        const knownDeviceIds = store.get(linkedDevicesAtom).map(({ id }) => id);
        setState({ status: 'ready', code, expiresAt, knownDeviceIds });
      },
      (error: unknown) => setState({ status: 'failed', message: describeBackendError(error) }),
    );
  }, [clock, store]);
  useEffect(requestCode, [requestCode]);

  function renewCode(): void {
    setState({ status: 'loading' });
    requestCode();
  }

  if (state.status === 'ready') return <PairingCode {...state} onRenew={renewCode} onLinked={onLinked} />;
  if (state.status === 'loading') return <StateView isCompact isLoading title="Getting a code" />;
  const actions = [{ label: 'Try again', onPress: renewCode }];
  return (
    <StateView isCompact icon={CloudOff} title="No code yet" message={state.message} actions={actions} />
  );
}

function PairingCode(props: IssuedCode & { onRenew: () => void; onLinked: () => void }): ReactNode {
  const { code, expiresAt, knownDeviceIds, onRenew, onLinked } = props;
  const { clock } = useServices();
  const showToast = useSetAtom(toastAtom);
  const [currentEpochMs, setCurrentEpochMs] = useState(() => clock.getEpochMs());
  const newDeviceName = useLinkedDevices(DEVICE_POLL_INTERVAL_MS).find(
    ({ id }) => !knownDeviceIds.includes(id),
  )?.name;

  useEffect(() => {
    const interval = setInterval(() => setCurrentEpochMs(clock.getEpochMs()), 1000);
    return () => clearInterval(interval);
  }, [clock]);

  useEffect(() => {
    if (newDeviceName === undefined) return;
    onLinked();
    showToast({ message: `${newDeviceName} is linked.` });
  }, [newDeviceName, onLinked, showToast]);

  if (currentEpochMs >= expiresAt) {
    const actions = [{ label: 'Get a new code', onPress: onRenew }];
    return <StateView isCompact icon={TimerOff} title="This code has expired" actions={actions} />;
  }

  return (
    <>
      <View style={styles.codePanel}>
        <AppText
          testID="pairing-code"
          accessibilityLabel={[...code].join(' ')}
          variant="speed"
          color={colors.accent}
          isTabular
          isCentered
          selectable
          style={styles.code}
        >
          {`${code.slice(0, 4)} ${code.slice(4)}`}
        </AppText>
        <AppText variant="footnote" color={colors.textSecondary} isTabular isCentered>
          Works once · expires in {formatDuration(expiresAt - currentEpochMs)}
        </AppText>
      </View>
      <StepList steps={STEPS} isOnSurface />
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: {
    gap: spacing.card,
    paddingVertical: 24,
    paddingHorizontal: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: 2, lineHeight: 48 },
});
