import { LIMITS } from '@nahar/shared/limits';
import type { ImportResult } from '@nahar/shared/price-lists/types';
import { useState } from 'react';
import { toApiError, type ApiError } from '../../../../api/apiError';
import { useImportPriceListMutation } from '../../../../api/storeProductsApi';
import { useErrorToast } from '../../../../components';
import { pickDocument } from '../../../../services/document.service';
import { createFileForm } from '../../../../services/fileForm.service';
import { useDashboardStore } from '../../useDashboardStore';

const SIZE_ERROR: ApiError = {
  code: 'too_large',
  message: 'The file exceeds the import size limit',
  details: { limit: 'importBytes', max: LIMITS.importBytes },
};

interface Upload {
  fileName: string;
  form: FormData;
  result?: ImportResult;
  error?: ApiError;
}

/** Previews a chosen file, then applies the same bytes. */
export function usePriceListImport() {
  const { storeId } = useDashboardStore();
  const showErrorToast = useErrorToast();
  const [importPriceList, { isLoading }] = useImportPriceListMutation();
  const [upload, setUpload] = useState<Upload | null>(null);

  async function sendFile({ fileName, form }: Upload, apply: boolean) {
    const { data, error } = await importPriceList({ storeId, form, apply });
    setUpload({ fileName, form, result: data, error: error && toApiError(error) });
  }

  /** A failed apply is also retried through the preview, because its changes may have been saved. */
  function previewFile({ fileName, form }: Upload) {
    setUpload({ fileName, form });
    return sendFile({ fileName, form }, false);
  }

  async function chooseFile() {
    try {
      const file = await pickDocument();
      if (!file) return;
      if (file.size > LIMITS.importBytes) return showErrorToast(SIZE_ERROR);
      await previewFile({ fileName: file.name, form: await createFileForm(file) });
    } catch (error) {
      showErrorToast(toApiError(error));
    }
  }

  return {
    upload,
    isLoading,
    chooseFile,
    clearFile: () => setUpload(null),
    retryPreview: () => upload && previewFile(upload),
    applyFile: () => upload && sendFile(upload, true),
  };
}
