import { useAtomValue, useStore } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Router from 'lucide-react-native/icons/router';
import { useEffect, useState, type ReactNode } from 'react';
import { ImportScreenFrame } from '../../components/import/ImportScreenFrame';
import { scanHubAtom } from '../../storage/hub/manageHubs';
import { clearScanAtom, getScanAtom, rescanAtom } from '../../storage/import/scan';
import { IconButton } from '../../ui/IconButton';
import { HubEvents } from './HubEvents';
import { HubFormSheet } from './HubFormSheet';
import { HubPicker } from './HubPicker';
import { HubSetupHelp } from './HubSetupHelp';
import type { HubFormTarget } from './useHubForm';

export function HubImportScreen(): ReactNode {
  const store = useStore();
  const scan = useAtomValue(getScanAtom('hub'));
  const [formTarget, setFormTarget] = useState<HubFormTarget | null>(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const handlers = { onOpenForm: setFormTarget, onOpenHelp: () => setIsHelpVisible(true) };

  // The hub may have new events, or have gone, since the last visit.
  useEffect(() => {
    if (store.get(getScanAtom('hub')).status !== 'scanning') void store.set(rescanAtom, 'hub');
  }, [store]);

  function showHub(hubId: string): void {
    setFormTarget(null);
    void store.set(scanHubAtom, hubId);
  }

  const actions = scan.events.length > 0 && (
    <>
      <IconButton
        icon={RefreshCw}
        iconSize={20}
        accessibilityLabel="Scan again"
        onPress={() => void store.set(rescanAtom, 'hub')}
      />
      <IconButton
        icon={Router}
        iconSize={20}
        accessibilityLabel="Choose another hub"
        onPress={() => store.set(clearScanAtom, 'hub')}
      />
    </>
  );

  return (
    <ImportScreenFrame source="hub" actions={actions}>
      {scan.rootId === null ? (
        <HubPicker {...handlers} />
      ) : (
        <HubEvents hubId={scan.rootId} scan={scan} {...handlers} />
      )}
      {formTarget && (
        <HubFormSheet
          title="Connect to a hub"
          target={formTarget}
          onConnected={showHub}
          onClose={() => setFormTarget(null)}
        />
      )}
      <HubSetupHelp isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </ImportScreenFrame>
  );
}
