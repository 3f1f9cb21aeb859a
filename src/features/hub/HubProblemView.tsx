import KeyRound from 'lucide-react-native/icons/key-round';
import Router from 'lucide-react-native/icons/router';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { ButtonProps } from '../../ui/Button';
import { StateView } from '../../ui/StateView';
import { useIsConnected } from './useIsConnected';

const PROBLEMS = {
  offline: {
    icon: WifiOff,
    title: "You're offline",
    message: "Turn on Wi-Fi and join your hub's network.",
  },
  notFound: {
    icon: Router,
    title: 'No hub found',
    message: 'Check that the car is awake and that this phone is on the same Wi-Fi as the hub.',
  },
  unreachable: {
    icon: Router,
    title: "The hub isn't answering",
    message: 'Check that the car is awake and that this phone is on the same Wi-Fi as the hub.',
  },
  permissionDenied: {
    icon: ShieldOff,
    title: 'Local network access is off',
    message: 'Allow it for this app in Settings, so that it can reach your hub.',
  },
  wrongPassword: {
    icon: KeyRound,
    title: 'Wrong password',
    message: 'The hub no longer accepts the saved user name and password.',
  },
  invalidReply: {
    icon: Router,
    title: "The hub's list can't be read",
    message: 'Restart the hub, then try again.',
  },
  empty: {
    icon: VideoOff,
    title: 'No footage on this hub',
    message: 'Try again after the car has recorded something.',
  },
};

export type HubProblem = Exclude<keyof typeof PROBLEMS, 'offline'>;

export function HubProblemView({
  problem,
  actions,
}: {
  problem: HubProblem;
  actions: readonly ButtonProps[];
}): ReactNode {
  const isOffline = !useIsConnected() && (problem === 'notFound' || problem === 'unreachable');
  return <StateView {...PROBLEMS[isOffline ? 'offline' : problem]} actions={actions} />;
}
