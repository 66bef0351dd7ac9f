import { useState } from 'react';
import { toApiError } from '../api/apiError';
import { useErrorToast } from '../components';
import { downloadFile } from '../services/download.service';

/** Wraps `downloadFile` with a progress flag, and shows a failure in a toast. */
export function useDownload() {
  const showErrorToast = useErrorToast();
  const [isDownloading, setIsDownloading] = useState(false);

  async function startDownload(serverPath: string, fileName: string): Promise<void> {
    setIsDownloading(true);
    await downloadFile(serverPath, fileName).catch((error: unknown) => showErrorToast(toApiError(error)));
    setIsDownloading(false);
  }

  return { startDownload, isDownloading };
}
