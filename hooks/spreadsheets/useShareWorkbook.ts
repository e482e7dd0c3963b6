import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import type { ApiAction } from '@/hooks/useApiAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { translateError } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const BINARY_RESPONSE = { responseType: 'arraybuffer' } as const;

/** Calls a generated request function with `options` added, such as `(options) => exportStock(options)`. */
export type WorkbookRequest = (options: typeof BINARY_RESPONSE) => Promise<{ data: unknown }>;

async function downloadWorkbook(request: WorkbookRequest): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return new Uint8Array((await request(BINARY_RESPONSE)).data as ArrayBuffer);
  } catch (error) {
    // The JSON body of an error also arrives as bytes.
    const response = isAxiosError(error) ? error.response : undefined;
    if (response?.headers['content-type'] === 'application/json') {
      response.data = JSON.parse(new TextDecoder().decode(response.data));
    }
    throw error;
  }
}

/** Downloads a workbook and opens the share sheet with it as `<name>.xlsx`. */
export function useShareWorkbook(name: string, request: WorkbookRequest): ApiAction<void> {
  const { fileStore, shareSheet } = useDeviceServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const content = await downloadWorkbook(request);
      await shareSheet.shareFile(await fileStore.writeCacheFile(`${name}.xlsx`, XLSX_TYPE, content));
    },
    onError: (error) => showSnackbar(translateError(error)),
  });
  return { run: () => mutate(), isPending };
}
