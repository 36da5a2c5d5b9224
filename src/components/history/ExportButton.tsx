import type { ExportQuery } from '@swathline/domain/schemas/auditExport';
import { type ReactNode, useState } from 'react';
import { type ExportFormat, useExport } from '@/hooks/useExport';
import { useRouteRobot } from '../robot/RobotRoute';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import {
  FileDownIcon,
  FileSpreadsheetIcon,
  FileTextIcon,
  type IconComponent,
  MapIcon,
} from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/QueryBoundary';

const FORMATS: { format: ExportFormat; title: string; description: string; icon: IconComponent }[] =
  [
    {
      format: 'pdf',
      title: 'PDF report',
      description: 'Drawing, sessions, alarms, map changes and audit hash',
      icon: FileTextIcon,
    },
    {
      format: 'geojson',
      title: 'GeoJSON',
      description: 'Every point, with zones and geofence, for GIS tools',
      icon: MapIcon,
    },
    {
      format: 'csv',
      title: 'CSV',
      description: 'Every point with its time, for spreadsheets',
      icon: FileSpreadsheetIcon,
    },
  ];

export function ExportButton({
  query,
  periodName,
}: {
  query: ExportQuery;
  periodName: string;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { startExport, progressText, error } = useExport(useRouteRobot(), query, periodName, () =>
    setIsOpen(false),
  );
  return (
    <>
      <Button label="Export" icon={FileDownIcon} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Audit export" onClose={() => setIsOpen(false)}>
          <ErrorBanner error={error} />
          {progressText === null ? (
            <CardGroup>
              {FORMATS.map(({ format, ...row }) => (
                <ListRow key={format} {...row} onPress={() => startExport(format)} />
              ))}
            </CardGroup>
          ) : (
            <LoadingState message={progressText} />
          )}
        </Dialog>
      )}
    </>
  );
}
