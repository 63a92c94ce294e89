import { useState } from 'react';
import { FILE_TOO_LARGE_MESSAGE, type RosterResponses } from '@skaftin/domain/callables/roster';
import { MAX_ROSTER_FILE_BYTES, ROSTER_HEADINGS } from '@skaftin/domain/roster';
import { useServices } from '@/src/contexts/ServicesContext';
import type { PickedFile } from '@/src/services/device/files';
import { useAsyncAction } from '../data/useAsyncAction';

// Android's file providers report a CSV file under any of the first five types.
const ROSTER_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.oasis.opendocument.spreadsheet',
];

const TEMPLATE_FILE = {
  name: 'roster-template.csv',
  mimeType: 'text/csv',
  text: `${Object.values(ROSTER_HEADINGS).join(',')}\r\n`,
};

type PreviewResponse = RosterResponses['previewRosterImport'];

/** Picks a roster file and loads its preview. Dismissing the picker keeps the current file. */
export function useRosterFile() {
  const { callables, files } = useServices();
  const [file, setFile] = useState<(PreviewResponse & { name: string }) | null>(null);
  const [isLoadingPreview, setIsLoadingPreview] = useState(false);

  async function requestPreview(pickedFile: PickedFile): Promise<PreviewResponse> {
    if (pickedFile.sizeBytes > MAX_ROSTER_FILE_BYTES) {
      return { preview: null, fileError: FILE_TOO_LARGE_MESSAGE };
    }
    return callables.call('previewRosterImport', { fileBase64: await pickedFile.readBase64() });
  }

  const picking = useAsyncAction(async () => {
    const pickedFile = await files.pickFile({ mimeTypes: ROSTER_MIME_TYPES });
    if (!pickedFile) return;
    setFile(null);
    setIsLoadingPreview(true);
    const response = await requestPreview(pickedFile).finally(() => setIsLoadingPreview(false));
    setFile({ name: pickedFile.name, ...response });
  });
  const templateSharing = useAsyncAction(() => files.shareTextFile(TEMPLATE_FILE));

  return { file, isLoadingPreview, picking, templateSharing };
}
