import { getAuthorizationHeader, httpClient, REQUEST_TIMEOUT_MS } from './api-client';
import type { FileStore, LocalFile } from './device/file-store';

/**
 * Posts `file` as the multipart field `file`, with the text `fields`.
 * The generated client cannot do this: its serializer converts React Native's file parts to strings.
 */
export async function uploadFile<Response>(
  fileStore: FileStore,
  path: string,
  file: LocalFile,
  fields: Record<string, string> = {},
  timeout = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  await fileStore.appendToFormData(formData, 'file', file);
  const headers = { Authorization: getAuthorizationHeader(), 'Content-Type': 'multipart/form-data' };
  return (await httpClient.post<Response>(path, formData, { headers, timeout })).data;
}
