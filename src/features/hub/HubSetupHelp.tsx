import type { ReactNode } from 'react';
import { StepList } from '../../ui/StepList';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { Sheet } from '../../ui/Sheet';

const STEPS = [
  { title: 'Wake the car', subtitle: 'The hub takes its power from the car, and needs a minute to start.' },
  {
    title: 'Join the same Wi-Fi',
    subtitle: "Use your home network, or the hub's own. It needs no internet.",
  },
  { title: 'Allow local network access', subtitle: "It's in this app's page in your phone's Settings." },
  {
    title: 'Enter the address if it stays hidden',
    subtitle:
      "teslausb is at teslausb.local, or at 192.168.66.1 on its own Wi-Fi. Your router's device list shows others.",
  },
];

export function HubSetupHelp({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Set up a hub" onClose={onClose}>
      <AppText variant="bodyValue" color={colors.textSecondary}>
        A hub, such as teslausb, stays in the car in place of the USB drive and shares its footage over Wi-Fi.
      </AppText>
      <StepList steps={STEPS} isOnSurface />
    </Sheet>
  );
}
