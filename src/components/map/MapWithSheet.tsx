import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Column } from '../ui/Layout';
import { SiteMap, type SiteMapProps } from './SiteMap';

interface MapWithSheetProps extends Omit<SiteMapProps, 'previewHeight'> {
  children: ReactNode;
  /** Stays visible while the sheet scrolls. */
  footer?: ReactNode;
}

/** An interactive map above a sheet of details and actions. */
export function MapWithSheet({ children, footer, ...mapProps }: MapWithSheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column fill style={{ marginBottom: -bottom }}>
      <SiteMap {...mapProps} />
      <View style={[styles.sheet, { paddingBottom: bottom + SPACING.xs }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.section, styles.content]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.section}>{footer}</View> : null}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sheet: {
    maxHeight: '66%',
    overflow: 'hidden',
    backgroundColor: theme.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { paddingTop: SPACING.lg },
}));
