import { alertEndpoints } from '@swathline/domain/endpoints/alerts';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import type { AlertChannels, AlertPreference } from '@swathline/domain/schemas/alerts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useApiQuery, useApiWrite } from '@/hooks/useApi';
import { getErrorMessage } from '@/lib/errorMessages';
import { SEVERITY_LABELS } from '@/lib/format/labels';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { EVENT_ICONS, SEVERITY_TONES } from '../events/appearance';
import { NotificationBanner } from '../status/banners';
import { Banner } from '../ui/Banner';
import { CardGroup } from '../ui/Card';
import { InfoIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen, ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

function PreferenceRow({ type, push, email }: AlertPreference): ReactNode {
  const sendWrite = useApiWrite();
  const update = useAction((body: Partial<AlertChannels>) =>
    sendWrite(alertEndpoints.updatePreference, { params: { type }, body }),
  );
  const { label, severity } = EVENT_TYPES[type];
  return (
    <ListRow
      icon={EVENT_ICONS[type]}
      tone={SEVERITY_TONES[severity]}
      title={label}
      description={
        update.error ? `Not saved. ${getErrorMessage(update.error)}` : SEVERITY_LABELS[severity]
      }
      trailing={
        <Row gap="lg">
          <Toggle
            label={`${label} by push`}
            isOn={push}
            onChange={(isOn) => update.run({ push: isOn })}
          />
          <Toggle
            label={`${label} by e-mail`}
            isOn={email}
            onChange={(isOn) => update.run({ email: isOn })}
          />
        </Row>
      }
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const query = useApiQuery(alertEndpoints.listPreferences, {});
  return (
    <Screen title="Notifications">
      <ScreenBody>
        <NotificationBanner />
        <Banner
          tone="accent"
          icon={InfoIcon}
          title="Push needs the app open"
          message="Keep e-mail on for critical alarms, so that they reach you at any time."
        />
        <QueryBoundary query={query}>
          {({ items }) => (
            <CardGroup>
              <Row style={styles.headings}>
                {['Push', 'E-mail'].map((heading) => (
                  <Text
                    key={heading}
                    variant="label"
                    tone="neutral"
                    align="center"
                    style={styles.heading}
                  >
                    {heading}
                  </Text>
                ))}
              </Row>
              {items.map((preference) => (
                <PreferenceRow key={preference.type} {...preference} />
              ))}
            </CardGroup>
          )}
        </QueryBoundary>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: { gap: 0, justifyContent: 'flex-end', padding: SPACING.sm },
  heading: { width: TOUCH_TARGET + SPACING.lg },
});
