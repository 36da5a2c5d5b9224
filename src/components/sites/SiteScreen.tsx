import type { Site } from '@swathline/domain/schemas/sites';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { joinDetails } from '@/lib/format/labels';
import { SPACING } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { PencilIcon } from '../ui/icons';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SiteAuditLog, SiteMappingSessions, SiteRobots } from './siteLists';

const SECTIONS = [
  { value: 0, label: 'Robots', List: SiteRobots },
  { value: 1, label: 'Mapping sessions', List: SiteMappingSessions },
  { value: 2, label: 'Audit log', List: SiteAuditLog },
];

export function SiteScreen({ site }: { site: Site }): ReactNode {
  const [sectionIndex, setSectionIndex] = useState(0);
  const { List } = SECTIONS[sectionIndex];
  return (
    <Screen
      title={site.name}
      subtitle={joinDetails(site.code, site.archivedAt ? 'archived' : site.timeZone)}
      accessory={
        <Button
          label="Edit"
          icon={PencilIcon}
          onPress={() => router.push(`/sites/${site.id}/edit`)}
        />
      }
    >
      <Column style={{ paddingHorizontal: SPACING.lg }}>
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={sectionIndex}
          onChange={setSectionIndex}
        />
      </Column>
      <List {...site} />
    </Screen>
  );
}
