import { BOUNDARY_PROBLEM_MESSAGES } from '@swathline/domain/mapping/boundary';
import { type Gap, MAX_GAP_M } from '@swathline/domain/mapping/gaps';
import type { ReactNode } from 'react';
import { usePreferences } from '@/hooks/useServices';
import { formatCount, formatDistance, type UnitSystem } from '@/lib/format/units';
import type { BoundaryReview } from '@/lib/recording/review';
import { Banner } from '../ui/Banner';
import { CircleCheckIcon } from '../ui/icons';

function explainProblem({ boundary, trim }: BoundaryReview, unitSystem: UnitSystem): string {
  if (trim) {
    const length = formatDistance(trim.removedLengthM, unitSystem);
    return trim.kind === 'overshoot'
      ? `The robot drove past its starting point. Trimming removes ${length}.`
      : `It has a small loop of ${length}, which can be removed.`;
  }
  return boundary.problem === 'selfIntersecting'
    ? `${formatCount(boundary.crossings.length, 'crossing')} marked in red. Undo that part, or record it again.`
    : 'Continue around the whole zone, or record it again.';
}

export function BoundaryStatus({
  review,
  gaps,
}: {
  review: BoundaryReview;
  gaps: Gap[];
}): ReactNode {
  const { unitSystem } = usePreferences();
  const { problem } = review.boundary;
  if (!problem && gaps.length === 0)
    return (
      <Banner
        tone="success"
        icon={CircleCheckIcon}
        title="The boundary is complete"
        message="It has no crossings and no gaps."
      />
    );

  const longestGapM = gaps.reduce((longestM, { lengthM }) => Math.max(longestM, lengthM), 0);
  return (
    <>
      {problem && (
        <Banner
          tone="danger"
          title={BOUNDARY_PROBLEM_MESSAGES[problem]}
          message={explainProblem(review, unitSystem)}
        />
      )}
      {gaps.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(gaps.length, 'gap')} over ${formatDistance(MAX_GAP_M, unitSystem)}`}
          message={`Marked in orange. The longest is ${formatDistance(longestGapM, unitSystem)}.`}
        />
      )}
    </>
  );
}
