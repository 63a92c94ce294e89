import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FilesService {
  /** Resolves to null when the picker is dismissed. */
  pickFile(options: { mimeTypes: string[] }): Promise<PickedFile | null>;
  shareTextFile(file: TextFile): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';

// On Android shareAsync resolves when the chooser closes, before the receiving app has read the file.
const ANDROID_EXPORT_RETENTION_MS = 5 * 60_000;

function deleteExports() {
  try {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn('Failed to delete the export directory; the next start retries.', error);
  }
}

async function pickFile({ mimeTypes }: { mimeTypes: string[] }): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: asset.size ?? file.size, readBase64: () => file.base64() };
}

export function createFilesService(): FilesService {
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  // Exports can contain bank details, and the previous process may have ended while sharing one.
  deleteExports();

  async function shareTextFile({ name, mimeType, text }: TextFile) {
    clearTimeout(deletionTimer);
    try {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name.replace(/[^\w.-]+/g, '-'));
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    } finally {
      if (Platform.OS === 'android') {
        deletionTimer = setTimeout(deleteExports, ANDROID_EXPORT_RETENTION_MS);
      } else {
        deleteExports();
      }
    }
  }

  return { pickFile, shareTextFile };
}
