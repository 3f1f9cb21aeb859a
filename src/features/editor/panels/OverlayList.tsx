import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useEventTelemetry } from '../../../components/telemetry/useEventTelemetry';
import { createOverlayItem } from '../../../domain/edit/createProject';
import { addOverlay, removeOverlays } from '../../../domain/edit/editStyle';
import {
  MAX_OVERLAY_COUNT,
  MAX_OVERLAY_TEXT_LENGTH,
  TELEMETRY_OVERLAY_TYPES,
  type OverlayItem,
  type OverlayType,
} from '../../../domain/edit/overlayItem';
import { isOverlayDrawn, needsTelemetry } from '../../../domain/overlay/widgets/createWidgetParts';
import { useServices } from '../../../services/services';
import { settingsAtom } from '../../../storage/preferences/settings';
import { isProAtom } from '../../../storage/pro/entitlement';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { Switch } from '../../../ui/Switch';
import { isProOverlayType, OVERLAY_ICONS, OVERLAY_NAMES } from '../overlayCatalog';
import type { Editor } from '../useEditor';
import { TextSheet } from './TextSheet';

const OWN_WATERMARK_OPACITY = 0.7;

/** Why an overlay that is switched on draws nothing. */
const ABSENCE_REASONS: Partial<Record<OverlayType, string>> = {
  annotation: 'Add annotations in the player',
  versionBadge: 'Enter the version in Settings',
  minimap: 'No position in this clip',
};

/** A switch for each overlay type, and rows that add text. */
export function OverlayList({ editor }: { editor: Editor }): ReactNode {
  const { project, eventData, commitEdit } = editor;
  const { device } = useServices();
  const isPro = useAtomValue(isProAtom);
  const { defaultHandles } = useAtomValue(settingsAtom);
  const hasNoTelemetry = useEventTelemetry(editor.timeline).status === 'none';
  const [textType, setTextType] = useState<'handle' | 'watermark'>('handle');
  const [isTextSheetOpen, setIsTextSheetOpen] = useState(false);
  const isFull = project.overlays.length >= MAX_OVERLAY_COUNT;
  const unusedHandle = defaultHandles.find((handle) => !project.overlays.some(({ text }) => text === handle));

  function addItem(type: OverlayType, overrides?: Partial<OverlayItem>): void {
    const item = createOverlayItem(type, project.orientation, overrides);
    commitEdit((current) => addOverlay(current, item));
    editor.setSelection({ type: 'overlays', ids: [item.id] });
  }

  function describeAbsence(type: OverlayType): string | undefined {
    if (needsTelemetry(type) && eventData.track.length === 0) return undefined;
    if (!isOverlayDrawn(type, eventData, false)) return ABSENCE_REASONS[type];
    return isOverlayDrawn(type, eventData, project.isSpeedAndLocationHidden)
      ? undefined
      : 'Hidden in Privacy';
  }

  function renderSwitchRow(type: OverlayType): ReactNode {
    const ids = project.overlays.filter((item) => item.type === type).map(({ id }) => id);
    const isUnavailable = hasNoTelemetry && needsTelemetry(type);
    const isLocked = !isPro && isProOverlayType(type);
    return (
      <ListRow
        key={type}
        icon={OVERLAY_ICONS[type]}
        title={OVERLAY_NAMES[type]}
        subtitle={describeAbsence(type)}
        trailing={
          <>
            {isLocked && <Badge label="Pro" icon={Lock} variant="neutral" />}
            <Switch
              accessibilityLabel={OVERLAY_NAMES[type]}
              isOn={ids.length > 0 && !isUnavailable}
              isDisabled={isUnavailable || (isFull && ids.length === 0)}
              onChange={(isOn) =>
                isOn ? addItem(type) : commitEdit((current) => removeOverlays(current, ids))
              }
            />
          </>
        }
      />
    );
  }

  function renderTextRow(type: typeof textType, title: string): ReactNode {
    const openTextSheet = (): void => {
      setTextType(type);
      setIsTextSheetOpen(true);
    };
    return <ListRow icon={OVERLAY_ICONS[type]} title={title} isDisabled={isFull} onPress={openTextSheet} />;
  }

  return (
    <>
      <ListSection isOnSurface title="Text">
        {renderTextRow('handle', 'Add a handle or text')}
        {renderTextRow('watermark', 'Add your own watermark')}
        {(['timestamp', 'annotation'] as const).map(renderSwitchRow)}
        <ListRow
          icon={Tags}
          title="Camera names"
          trailing={
            <Switch
              accessibilityLabel="Camera names"
              isOn={project.areCameraLabelsShown}
              onChange={(areCameraLabelsShown) =>
                commitEdit((current) => ({ ...current, areCameraLabelsShown }))
              }
            />
          }
        />
      </ListSection>
      <ListSection
        isOnSurface
        title="Car"
        footer={isPro ? undefined : 'Pro overlays can be previewed for free. A free export leaves them out.'}
      >
        {(['minimap', 'infotainment', 'vehicleData', 'versionBadge'] as const).map(renderSwitchRow)}
      </ListSection>
      <ListSection isOnSurface title={hasNoTelemetry ? 'No telemetry in this clip' : 'Telemetry'}>
        {TELEMETRY_OVERLAY_TYPES.map(renderSwitchRow)}
      </ListSection>
      <TextSheet
        isVisible={isTextSheetOpen}
        title={OVERLAY_NAMES[textType]}
        label="Text"
        initialText={textType === 'handle' ? (unusedHandle ?? '') : ''}
        placeholder={textType === 'handle' ? '@yourhandle' : 'Your name or channel'}
        maxLength={MAX_OVERLAY_TEXT_LENGTH}
        onSave={(text) =>
          addItem(textType, {
            id: device.createRandomId(),
            text,
            opacity: textType === 'watermark' ? OWN_WATERMARK_OPACITY : 1,
          })
        }
        onClose={() => setIsTextSheetOpen(false)}
      />
    </>
  );
}
