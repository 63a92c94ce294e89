import type { CallableName, CallableRequest, CallableResponse } from '@skaftin/domain/callables';
import type { CsvFile } from '@skaftin/domain/callables/contract';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from './useAsyncAction';

type ExportName = {
  [Name in CallableName]: CallableResponse<Name> extends CsvFile ? Name : never;
}[CallableName];

/** Runs a callable that returns a `CsvFile`, and opens the share sheet with that file. */
export function useCsvExport<Name extends ExportName>(name: Name, request: CallableRequest<Name>) {
  const { callables, files } = useServices();
  return useAsyncAction(async () => {
    const { fileName, csv } = await callables.call(name, request);
    await files.shareTextFile({ name: fileName, mimeType: 'text/csv', text: csv });
  });
}
