import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { SECOND_MS } from '@swathline/domain/time';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { usePreferences } from '@/hooks/useServices';
import { joinDetails } from '@/lib/format/labels';
import { type DayRange, formatDuration } from '@/lib/format/time';
import { formatArea, formatCount } from '@/lib/format/units';
import { SPACING } from '@/theme/tokens';
import { SiteMap } from '../map/SiteMap';
import { useTraceShapes, useZoneShapes } from '../map/useMapShapes';
import { CardGroup, CardSection } from '../ui/Card';
import { QueryFallback } from '../ui/QueryBoundary';
import { ToggleRow } from '../ui/Toggle';

const MAP_HEIGHT = 240;

export function AggregatedTraceCard({
  robotId,
  range,
}: {
  robotId: string;
  range: DayRange;
}): ReactNode {
  const { unitSystem } = usePreferences();
  const [isOn, setIsOn] = useState(false);
  const query = useApiQuery(
    historyEndpoints.getAggregatedTrace,
    { params: { id: robotId }, querystring: range },
    isOn,
  );
  const trace = isOn ? query.data : undefined;
  const shapes = [...useZoneShapes(robotId), ...useTraceShapes(trace)];
  const description = trace
    ? joinDetails(
        formatCount(trace.traces.length, 'session'),
        formatDuration(trace.durationS * SECOND_MS),
        formatArea(trace.areaM2, unitSystem),
      )
    : 'Every path of this range on one map';

  return (
    <CardGroup>
      <CardSection style={{ paddingVertical: SPACING.sm }}>
        <ToggleRow
          label="Aggregated trace"
          description={description}
          isOn={isOn}
          onChange={setIsOn}
        />
      </CardSection>
      {isOn &&
        (trace ? (
          <SiteMap shapes={shapes} previewHeight={MAP_HEIGHT} />
        ) : (
          <QueryFallback query={query} />
        ))}
    </CardGroup>
  );
}
