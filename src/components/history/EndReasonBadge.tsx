import type { EndReason } from '@swathline/domain/schemas/history';
import type { ReactNode } from 'react';
import { END_REASON_LABELS } from '@/lib/format/labels';
import { Badge, type BadgeProps } from '../ui/Badge';
import { CloudRainIcon, HandIcon, TriangleAlertIcon } from '../ui/icons';

const APPEARANCES: Record<EndReason, Omit<BadgeProps, 'label'>> = {
  completed: { tone: 'success' },
  rain: { tone: 'neutral', icon: CloudRainIcon },
  lowBattery: { tone: 'warning' },
  alarm: { tone: 'danger', icon: TriangleAlertIcon },
  manual: { tone: 'neutral', icon: HandIcon },
};

export function EndReasonBadge({ endReason }: { endReason: EndReason }): ReactNode {
  return <Badge label={END_REASON_LABELS[endReason]} {...APPEARANCES[endReason]} />;
}
