import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePreferences, useUpdatePreferences, useUser } from '@/hooks/useServices';
import type { Preferences } from '@/store/preferences';
import { CardGroup, CardSection } from '../ui/Card';
import { BellIcon, CreditCardIcon } from '../ui/icons';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenBody } from '../ui/Screen';
import { type Option, SegmentedControl, type SelectionProps } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { AccountCard } from './AccountCard';
import { TestAlertRow } from './TestAlertRow';

const UNIT_OPTIONS: Option<Preferences['unitSystem']>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function ChoiceSection<Value>({
  description,
  ...selection
}: SelectionProps<Value> & { description: string }): ReactNode {
  return (
    <CardSection gap="sm">
      <Column>
        <Text variant="bodyStrong">{selection.label}</Text>
        <Text variant="caption" tone="neutral">
          {description}
        </Text>
      </Column>
      <SegmentedControl {...selection} />
    </CardSection>
  );
}

export function SettingsScreen(): ReactNode {
  const { email } = useUser();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen isTab title="Settings" subtitle={email}>
      <ScreenBody>
        <CardGroup label="Monitoring">
          <ListRow
            icon={BellIcon}
            title="Notifications"
            description="Push and e-mail for each type of event"
            onPress={() => router.push('/settings/notifications')}
          />
          <TestAlertRow />
          <ListRow
            icon={CreditCardIcon}
            title="Purchases"
            description="Cloud monitoring for each robot"
            onPress={() => router.push('/settings/purchases')}
          />
        </CardGroup>
        <CardGroup label="Display">
          <ChoiceSection
            label="Units"
            description="For distances and areas, exports included"
            options={UNIT_OPTIONS}
            value={preferences.unitSystem}
            onChange={(unitSystem) => updatePreferences({ unitSystem })}
          />
          <ChoiceSection
            label="Theme"
            description="Light is easiest to read in sunlight"
            options={THEME_OPTIONS}
            value={preferences.theme}
            onChange={(theme) => updatePreferences({ theme })}
          />
        </CardGroup>
        <AccountCard />
      </ScreenBody>
    </Screen>
  );
}
