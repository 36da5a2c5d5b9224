import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { FONTS, TEXT_STYLES } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  unit?: string;
  /** Monospaced capitals without autocorrection, for serials and codes. */
  isIdentifier?: boolean;
}

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@example.com',
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  isIdentifier,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const note = error?.message ?? hint;

  return (
    <Column gap="xs">
      <Text variant="captionStrong">{label}</Text>
      <Row style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={theme.placeholder}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          {...(isIdentifier && { autoCapitalize: 'characters', autoCorrect: false })}
          {...inputProps}
          style={[styles.input, isIdentifier && styles.identifier]}
        />
        {unit !== undefined && (
          <Text tone="neutral" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
      {note !== undefined && (
        <Text variant="caption" tone={error ? 'danger' : 'neutral'} aria-live="polite">
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
  },
  focused: { borderColor: theme.text.accent },
  invalid: { borderColor: theme.text.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    color: theme.text.primary,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.subheading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  identifier: { fontFamily: FONTS.mono },
  unit: { flexShrink: 0, paddingRight: SPACING.md },
}));
