import { Picker } from '@react-native-picker/picker';
import type { Site } from '@swathline/domain/schemas/sites';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '@/lib/format/labels';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { FONTS, TEXT_STYLES } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const IOS_WHEEL_HEIGHT = 120;
const NO_SITE = 'none';

interface SitePickerProps {
  sites: Site[];
  siteId: string | null;
  placeholder?: string;
  onChange: (siteId: string | null) => void;
}

export function SitePicker({
  sites,
  siteId,
  placeholder = 'Choose a site',
  onChange,
}: SitePickerProps): ReactNode {
  const styles = useStyles();
  // iOS shows the first row for a value that matches none, so that row is the placeholder.
  const items = [
    { value: NO_SITE, label: placeholder },
    ...sites.map(({ id, code, name }) => ({ value: id, label: joinDetails(code, name) })),
  ];
  return (
    <Column gap="xs">
      <Text variant="captionStrong">Site code</Text>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel="Site code"
          selectedValue={sites.find(({ id }) => id === siteId)?.id ?? NO_SITE}
          onValueChange={(value) => onChange(value === NO_SITE ? null : value)}
          mode="dropdown"
          dropdownIconColor={styles.item.color}
          style={[styles.item, styles.picker]}
          itemStyle={[styles.item, styles.wheel]}
        >
          {items.map((item) => (
            <Picker.Item key={item.value} {...item} color={styles.item.color} style={styles.item} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
  },
  item: {
    color: theme.text.primary,
    backgroundColor: theme.surface,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.subheading.fontSize,
  },
  picker: { minHeight: TOUCH_TARGET, borderWidth: 0 },
  wheel: { height: IOS_WHEEL_HEIGHT },
}));
