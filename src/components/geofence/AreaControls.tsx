import type { ReactNode } from 'react';
import { formatCount } from '@/lib/format/units';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FenceIcon, HandIcon, PlusIcon, TrashIcon, UndoIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import type { GeofenceDraft } from './useGeofenceDraft';

export function AreaControls({ draft }: { draft: GeofenceDraft }): ReactNode {
  const { corners, problem, polygons, setCorners } = draft;
  if (!corners) {
    return (
      <>
        <Banner
          tone="accent"
          icon={FenceIcon}
          title={formatCount(polygons.length, 'allowed area')}
          message={
            polygons.length > 0
              ? 'Tap one to select it, or draw another.'
              : 'Draw at least one area.'
          }
        />
        <Row>
          <Button fill label="Draw an area" icon={PlusIcon} onPress={() => setCorners([])} />
          <Button
            fill
            label="Remove area"
            icon={TrashIcon}
            isDisabled={!draft.selectedPolygon}
            onPress={draft.removeSelectedPolygon}
          />
        </Row>
      </>
    );
  }
  return (
    <>
      {problem && corners.length >= 3 ? (
        <Banner tone="danger" title={problem} message="Undo the last corner, or add another." />
      ) : (
        <Banner
          tone="accent"
          icon={HandIcon}
          title="Tap the map at each corner"
          message={`${formatCount(corners.length, 'corner')} so far.`}
        />
      )}
      <Row>
        <Button
          fill
          label="Undo"
          icon={UndoIcon}
          isDisabled={corners.length === 0}
          onPress={() => setCorners(corners.slice(0, -1))}
        />
        <Button fill label="Cancel" onPress={() => setCorners(null)} />
      </Row>
      <Button
        label="Close the area"
        variant="primary"
        isDisabled={problem !== null}
        onPress={draft.closeArea}
      />
    </>
  );
}
