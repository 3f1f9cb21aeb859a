import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { VehicleDataNotice } from '../../../components/vehicleData/VehicleDataNotice';
import { setOverlayContent } from '../../../domain/edit/editStyle';
import { VEHICLE_DATA_FIELDS, type OverlayField, type OverlayItem } from '../../../domain/edit/overlayItem';
import { useAppNavigation } from '../../../navigation/routes';
import { isProAtom } from '../../../storage/pro/entitlement';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { Sheet } from '../../../ui/Sheet';
import { Switch } from '../../../ui/Switch';
import { OVERLAY_NAMES } from '../overlayCatalog';
import type { Editor } from '../useEditor';

const FIELD_LABELS = {
  date: 'Date',
  location: 'City',
  battery: 'Battery',
  range: 'Range',
  power: 'Power',
  temperature: 'Temperature',
  odometer: 'Odometer',
  version: 'Assist version',
} satisfies Partial<Record<OverlayField, string>>;

type OverlayFieldsSheetProps = { isVisible: boolean; editor: Editor; item: OverlayItem; onClose: () => void };

/** For a timestamp or vehicle data. Without Pro, a vehicle-data switch opens the Pro sheet. */
export function OverlayFieldsSheet({ isVisible, editor, item, onClose }: OverlayFieldsSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const isVehicleData = item.type === 'vehicleData';
  const isLocked = !useAtomValue(isProAtom) && isVehicleData;

  function toggleField(field: OverlayField, isOn: boolean): void {
    if (isLocked) {
      onClose();
      return navigation.navigate('Pro');
    }
    const fields = isOn ? [...item.fields, field] : item.fields.filter((current) => current !== field);
    editor.commitEdit((project) => setOverlayContent(project, item.id, { fields }));
  }

  function isFieldDisabled(field: OverlayField): boolean {
    if (field === 'location') return !item.fields.includes('date');
    return isVehicleData && !isLocked && item.fields.length === 1 && item.fields.includes(field);
  }

  return (
    <Sheet isVisible={isVisible} title={OVERLAY_NAMES[item.type]} onClose={onClose}>
      <ListSection
        isOnSurface
        footer={isLocked ? 'Choosing fields and exporting vehicle data needs Pro.' : undefined}
      >
        {(isVehicleData ? VEHICLE_DATA_FIELDS : (['date', 'location'] as const)).map((field) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            icon={isLocked ? Lock : undefined}
            trailing={
              <Switch
                accessibilityLabel={FIELD_LABELS[field]}
                isOn={item.fields.includes(field)}
                isDisabled={isFieldDisabled(field)}
                onChange={(isOn) => toggleField(field, isOn)}
              />
            }
          />
        ))}
      </ListSection>
      {isVehicleData && !isLocked && (
        <VehicleDataNotice isOnSurface status={editor.vehicleDataStatus} onNavigate={onClose} />
      )}
    </Sheet>
  );
}
