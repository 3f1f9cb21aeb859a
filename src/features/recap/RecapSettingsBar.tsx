import Calendar from 'lucide-react-native/icons/calendar';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DateFilterPicker } from '../../components/dateFilter/DateFilterPicker';
import { REASON_ICONS } from '../../components/event/ReasonLabel';
import { formatDateFilter } from '../../domain/library/dateFilter';
import { getReasonType } from '../../domain/library/libraryFilter';
import { RECAP_WINDOWS_MS, type RecapView } from '../../domain/recap/recapClip';
import type { RecapEntry, RecapFilter } from '../../domain/recap/recapEntries';
import { CAMERA_LABELS, CAMERAS } from '../../domain/recording/camera';
import { REASON_LABELS, REASON_TYPES } from '../../domain/recording/reason';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { OptionSheet } from '../../ui/OptionSheet';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';

const ALL_REASONS_LABEL = 'All reasons';
const TRIGGER_CAMERA_LABEL = 'Trigger camera';
const CAMERA_OPTIONS = [
  { value: null, label: TRIGGER_CAMERA_LABEL, description: 'The camera that set off each event' },
  ...CAMERAS.map((camera) => ({ value: camera, label: CAMERA_LABELS[camera] })),
];
const WINDOW_OPTIONS = RECAP_WINDOWS_MS.map((windowMs) => ({
  value: windowMs as number,
  label: `${windowMs / 1000} seconds`,
}));

export type RecapSheet = 'dates' | 'reason' | 'camera' | 'window';

type RecapSettingsBarProps = {
  /** Every Sentry event, oldest first. */
  allEntries: readonly RecapEntry[];
  filter: RecapFilter;
  view: RecapView;
  onFilterChange: (filter: RecapFilter) => void;
  onViewChange: (view: RecapView) => void;
  openSheet: RecapSheet | null;
  onOpenSheetChange: (sheet: RecapSheet | null) => void;
};

export function RecapSettingsBar({
  allEntries,
  filter,
  view,
  onFilterChange,
  onViewChange,
  openSheet,
  onOpenSheetChange,
}: RecapSettingsBarProps): ReactNode {
  const isWrapped = useWindowClass() === 'wide';
  const closeSheet = (): void => onOpenSheetChange(null);
  const eventLocalTimesMs = useMemo(
    () => allEntries.map((entry) => entry.triggerLocalMs).reverse(),
    [allEntries],
  );
  const reasonOptions = useMemo(() => {
    const presentTypes = new Set(allEntries.map(getReasonType));
    const types = REASON_TYPES.filter((type) => presentTypes.has(type));
    return [
      { value: null, label: ALL_REASONS_LABEL, icon: ShieldAlert },
      ...types.map((type) => ({ value: type, label: REASON_LABELS[type], icon: REASON_ICONS[type] })),
    ];
  }, [allEntries]);

  const chips = [
    { sheet: 'dates', name: 'Time range', icon: Calendar, label: formatDateFilter(filter.dates) },
    {
      sheet: 'reason',
      name: 'Reason',
      icon: ShieldAlert,
      label: filter.reasonType ? REASON_LABELS[filter.reasonType] : ALL_REASONS_LABEL,
    },
    {
      sheet: 'camera',
      name: 'Camera',
      icon: Video,
      label: view.camera ? CAMERA_LABELS[view.camera] : TRIGGER_CAMERA_LABEL,
    },
    { sheet: 'window', name: 'Length', icon: Timer, label: `${view.windowMs / 1000} s each` },
  ] as const;

  return (
    <View>
      <ScrollView
        horizontal={!isWrapped}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, isWrapped && styles.wrappedChips]}
      >
        {chips.map(({ sheet, name, icon, label }) => (
          <Chip
            key={sheet}
            hasMenu
            icon={icon}
            label={label}
            accessibilityLabel={`${name}: ${label}`}
            onPress={() => onOpenSheetChange(sheet)}
          />
        ))}
      </ScrollView>
      <Sheet
        isVisible={openSheet === 'dates'}
        title="Time range"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <DateFilterPicker
          value={filter.dates}
          eventLocalTimesMs={eventLocalTimesMs}
          onChange={(dates) => onFilterChange({ ...filter, dates })}
        />
      </Sheet>
      <OptionSheet
        isVisible={openSheet === 'reason'}
        title="Reason"
        options={reasonOptions}
        value={filter.reasonType}
        onChange={(reasonType) => onFilterChange({ ...filter, reasonType })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'camera'}
        title="Camera"
        options={CAMERA_OPTIONS}
        value={view.camera}
        onChange={(camera) => onViewChange({ ...view, camera })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'window'}
        title="Length of each event"
        options={WINDOW_OPTIONS}
        value={view.windowMs}
        onChange={(windowMs) => onViewChange({ ...view, windowMs })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.screen, columnGap: spacing.card },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap' },
});
