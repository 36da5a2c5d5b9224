import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DayPickerProps } from '../platform';

export function DayPicker({ day, maxDay, isDark, onConfirm, onCancel }: DayPickerProps): ReactNode {
  // The picker resets its selection whenever `date` is a new object.
  const [date] = useState(() => parseISO(day));
  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      date={date}
      maximumDate={parseISO(`${maxDay}T23:59`)}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      onConfirm={(selectedDate) => onConfirm(lightFormat(selectedDate, 'yyyy-MM-dd'))}
      onCancel={onCancel}
    />
  );
}
