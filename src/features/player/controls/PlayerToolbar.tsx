import ChartLine from 'lucide-react-native/icons/chart-line';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import Pin from 'lucide-react-native/icons/pin';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { Toolbar, ToolbarGroup, ToolbarItem } from '../../../ui/Toolbar';
import type { PlayerPanels } from '../usePlayerPanels';

type PlayerToolbarProps = {
  eventId: string;
  panels: PlayerPanels;
  onAnnotate: () => void;
  /** Null for a single video, which has no camera to cut to. */
  onDirect: (() => void) | null;
};

export function PlayerToolbar({ eventId, panels, onAnnotate, onDirect }: PlayerToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Toolbar>
      <ToolbarGroup>
        <ToolbarItem
          icon={Gauge}
          label="Overlays"
          isActive={panels.areOverlaysShown}
          onPress={panels.toggleOverlays}
        />
        <ToolbarItem
          icon={MapIcon}
          label="Map"
          isActive={panels.isMapOpen}
          onPress={() => panels.togglePanel('map')}
        />
        <ToolbarItem
          icon={ChartLine}
          label="Analysis"
          isActive={panels.isAnalysisOpen}
          onPress={() => panels.togglePanel('analysis')}
        />
      </ToolbarGroup>
      <ToolbarItem icon={Pin} label="Annotate" onPress={onAnnotate} />
      {onDirect && <ToolbarItem icon={Clapperboard} label="Director" onPress={onDirect} />}
      <ToolbarItem icon={Scissors} label="Edit" onPress={() => navigation.navigate('Editor', { eventId })} />
      <ToolbarItem
        icon={Share}
        label="Export"
        isPrimary
        onPress={() => navigation.navigate('Export', { eventId })}
      />
    </Toolbar>
  );
}
