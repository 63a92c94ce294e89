import type { FilesService, PickedFile, TextFile } from '@/src/services/device/files';

export function createFakeFiles() {
  const sharedFiles: TextFile[] = [];
  let nextPickedFile: PickedFile | null = null;

  const service: FilesService = {
    async pickFile() {
      const file = nextPickedFile;
      nextPickedFile = null;
      return file;
    },
    shareTextFile: async (file) => void sharedFiles.push(file),
  };

  return {
    service,
    sharedFiles,
    /** Without a next file the picker is dismissed. */
    setNextPickedFile({
      name,
      base64,
      sizeBytes = atob(base64).length,
    }: {
      name: string;
      base64: string;
      sizeBytes?: number;
    }) {
      nextPickedFile = { name, sizeBytes, readBase64: async () => base64 };
    },
  };
}
