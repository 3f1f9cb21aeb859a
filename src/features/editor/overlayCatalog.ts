import BadgeInfo from 'lucide-react-native/icons/badge-info';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import AtSign from 'lucide-react-native/icons/at-sign';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import Monitor from 'lucide-react-native/icons/monitor';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Pin from 'lucide-react-native/icons/pin';
import Stamp from 'lucide-react-native/icons/stamp';
import type { OverlayItem, OverlayType } from '../../domain/edit/overlayItem';
import { PRO_OVERLAY_TYPES } from '../../domain/export/applyEntitlement';
import { TELEMETRY_WIDGET_NAMES } from '../../domain/overlay/widgets/telemetryWidgets';
import type { Icon } from '../../ui/icon';

export const OVERLAY_NAMES: Record<OverlayType, string> = {
  ...TELEMETRY_WIDGET_NAMES,
  versionBadge: 'Assist version',
  minimap: 'Minimap',
  timestamp: 'Timestamp',
  annotation: 'Annotations',
  handle: 'Handle',
  watermark: 'Watermark',
  infotainment: 'Center screen',
  vehicleData: 'Vehicle data',
};

export const OVERLAY_ICONS: Record<OverlayType, Icon> = {
  gear: CircleParking,
  pedals: Footprints,
  signals: ArrowLeftRight,
  speed: Gauge,
  steering: LifeBuoy,
  gforce: Crosshair,
  assist: Navigation2,
  versionBadge: BadgeInfo,
  minimap: MapIcon,
  timestamp: Clock,
  annotation: Pin,
  handle: AtSign,
  watermark: Stamp,
  infotainment: Monitor,
  vehicleData: BatteryMedium,
};

export function isProOverlayType(type: OverlayType): boolean {
  return PRO_OVERLAY_TYPES.some((proType) => proType === type);
}

export function getOverlayName(items: readonly OverlayItem[]): string {
  const [item] = items;
  if (!item || items.length > 1) return 'Telemetry';
  return item.text ? `${OVERLAY_NAMES[item.type]} ${item.text}` : OVERLAY_NAMES[item.type];
}
