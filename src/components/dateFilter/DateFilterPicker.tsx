import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { DATE_PRESET_NAMES, formatDateFilter, type DateFilter } from '../../domain/library/dateFilter';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { DayRangeCalendar } from './DayRangeCalendar';

type DateFilterPickerProps = {
  value: DateFilter;
  /** Newest first. */
  eventLocalTimesMs: readonly number[];
  onChange: (filter: DateFilter) => void;
};

/** The date presets, and a calendar for any other range. */
export function DateFilterPicker({ value, eventLocalTimesMs, onChange }: DateFilterPickerProps): ReactNode {
  const isDayRange = typeof value !== 'string';
  const [isCalendarVisible, setIsCalendarVisible] = useState(isDayRange);
  return (
    <>
      <ChipGroup title="When">
        {DATE_PRESET_NAMES.map((preset) => (
          <Chip
            key={preset}
            label={formatDateFilter(preset)}
            isSelected={preset === value}
            onPress={() => {
              setIsCalendarVisible(false);
              onChange(preset);
            }}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isDayRange ? formatDateFilter(value) : 'Choose days'}
          isSelected={isDayRange}
          onPress={() => setIsCalendarVisible(!isCalendarVisible)}
        />
      </ChipGroup>
      {isCalendarVisible && (
        <DayRangeCalendar value={value} eventLocalTimesMs={eventLocalTimesMs} onChange={onChange} />
      )}
    </>
  );
}
