import { MAX_RANGE_DAYS } from '@swathline/domain/limits';
import { addDays } from '@swathline/domain/time';
import { type ReactNode, useState } from 'react';
import { useAdapters } from '@/hooks/useServices';
import { type DayRange, formatDay, formatDayRange } from '@/lib/format/time';
import { useTheme } from '@/theme/useTheme';
import { Button } from '../ui/Button';
import { CardGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { CalendarIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface RangeButtonProps {
  range: DayRange;
  today: string;
  onChange: (range: DayRange) => void;
}

export function RangeButton({ range, today, onChange }: RangeButtonProps): ReactNode {
  const { DayPicker } = useAdapters();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [editedEnd, setEditedEnd] = useState<keyof DayRange | null>(null);
  const presets = PRESET_DAY_COUNTS.map((dayCount) => ({
    value: addDays(today, 1 - dayCount),
    label: `Last ${dayCount} days`,
  }));

  function changeDay(end: keyof DayRange, day: string): void {
    const changedRange = { ...range, [end]: day };
    const isValid =
      changedRange.from <= changedRange.to &&
      changedRange.to < addDays(changedRange.from, MAX_RANGE_DAYS);
    onChange(isValid ? changedRange : { from: day, to: day });
    setEditedEnd(null);
  }

  return (
    <>
      <Button
        fill
        label={formatDayRange(range)}
        icon={CalendarIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Date range"
          message={`At most ${MAX_RANGE_DAYS} days at a time.`}
          onClose={() => setIsOpen(false)}
        >
          <SegmentedControl
            label="Presets"
            options={presets}
            value={range.to === today ? range.from : ''}
            onChange={(from) => onChange({ from, to: today })}
          />
          <CardGroup>
            <ListRow
              icon={CalendarIcon}
              title="From"
              description={formatDay(range.from)}
              onPress={() => setEditedEnd('from')}
            />
            <ListRow
              icon={CalendarIcon}
              title="To"
              description={formatDay(range.to)}
              onPress={() => setEditedEnd('to')}
            />
          </CardGroup>
          {editedEnd && (
            <DayPicker
              key={editedEnd}
              day={range[editedEnd]}
              maxDay={today}
              isDark={isDark}
              onConfirm={(day) => changeDay(editedEnd, day)}
              onCancel={() => setEditedEnd(null)}
            />
          )}
          <Button label="Done" variant="primary" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
