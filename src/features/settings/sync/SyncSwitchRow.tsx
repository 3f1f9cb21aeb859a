import { useAtom } from 'jotai';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { isSyncEnabledAtom } from '../../../storage/sync/syncState';
import { ListRow } from '../../../ui/ListRow';
import { Switch } from '../../../ui/Switch';
import { useRunAction } from '../../../ui/toast';

export function SyncSwitchRow({ subtitle }: { subtitle?: string }): ReactNode {
  const [isEnabled, setIsEnabled] = useAtom(isSyncEnabledAtom);
  const runAction = useRunAction();
  return (
    <ListRow
      icon={Cloud}
      title="Cloud sync"
      subtitle={subtitle}
      trailing={
        <Switch
          accessibilityLabel="Cloud sync"
          isOn={isEnabled}
          onChange={(isOn) => void runAction(() => setIsEnabled(isOn))}
        />
      }
    />
  );
}
