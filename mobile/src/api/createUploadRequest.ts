import type { AxiosRequestConfig } from 'axios';

const UPLOAD_TIMEOUT_MS = 180_000;

export function createUploadRequest(url: string, form: FormData): AxiosRequestConfig {
  return {
    url,
    method: 'POST',
    data: form,
    // Android rejects a FormData body under axios's default content type. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
