import { historyEndpoints } from '@swathline/domain/endpoints/history';
import {
  type ExportQuery,
  POINT_FORMAT_MIME_TYPES,
  type PointFormat,
} from '@swathline/domain/schemas/auditExport';
import type { Robot } from '@swathline/domain/schemas/robots';
import { useState } from 'react';
import { ApiError } from '@/lib/api/apiClient';
import { renderAuditDocument } from '@/lib/auditExport/document';
import { formatNumber } from '@/lib/format/units';
import { useAction } from './useAction';
import { usePreferences, useServices } from './useServices';

const BYTES_PER_MB = 1_000_000;

export type ExportFormat = 'pdf' | PointFormat;

interface ExportState {
  startExport: (format: ExportFormat) => void;
  /** Null while no export runs. */
  progressText: string | null;
  error: unknown;
}

/** `periodName` becomes part of the file name. */
export function useExport(
  robot: Robot,
  querystring: ExportQuery,
  periodName: string,
  onShared: () => void,
): ExportState {
  const { api, adapters } = useServices();
  const { unitSystem } = usePreferences();
  const [progressText, setProgressText] = useState('');

  const { run, isPending, error } = useAction(async (format: ExportFormat) => {
    const fileName = `swathline_${robot.serial}_${periodName}.${format}`;
    setProgressText('Collecting the records…');
    if (format === 'pdf') {
      const auditExport = await api.request(historyEndpoints.getAuditExport, {
        params: { id: robot.id },
        querystring,
      });
      setProgressText('Drawing the pages…');
      await adapters.sharing.sharePdf(renderAuditDocument(auditExport, unitSystem), fileName);
    } else {
      await adapters.sharing
        .shareDownload({
          ...api.describeDownload(historyEndpoints.exportPoints, {
            params: { id: robot.id, format },
            querystring,
          }),
          fileName,
          mimeType: POINT_FORMAT_MIME_TYPES[format],
          onProgress: (byteCount) =>
            setProgressText(`Downloaded ${formatNumber(byteCount / BYTES_PER_MB, 1)} MB…`),
        })
        .catch(() => {
          throw new ApiError(
            null,
            'downloadFailed',
            'The download failed. Check your connection and free space.',
          );
        });
    }
    onShared();
  });

  return { startExport: run, progressText: isPending ? progressText : null, error };
}
