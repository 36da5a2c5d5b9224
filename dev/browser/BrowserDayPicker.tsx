import { type ReactNode, useState } from 'react';
import type { DayPickerProps } from '@/adapters/platform';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { FONTS } from '@/theme/typography';

export function BrowserDayPicker({
  day,
  maxDay,
  isDark,
  onConfirm,
  onCancel,
}: DayPickerProps): ReactNode {
  const [value, setValue] = useState(day);
  return (
    <Row>
      <input
        type="date"
        aria-label="Day"
        value={value}
        max={maxDay}
        onChange={({ target }) => setValue(target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          padding: 12,
          border: '1px solid gray',
          borderRadius: 12,
          font: `16px ${FONTS.regular}`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button label="Cancel" onPress={onCancel} />
      <Button label="Set" isDisabled={!value} onPress={() => onConfirm(value)} />
    </Row>
  );
}
