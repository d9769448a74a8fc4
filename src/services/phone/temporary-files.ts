import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\u0000-\u001f]/g;

/** Android's file providers can share only files under the cache directory. */
function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Each file gets its own directory, so a repeated name never replaces a file being shared. */
export function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(RESERVED_CHARACTER_PATTERN, '-'));
}

/** Moves a native module's output to where `removeTemporaryFiles` will find it. */
export async function moveToTemporaryFile(sourceUri: string, fileName: string): Promise<File> {
  const file = allocateTemporaryFile(fileName);
  await new File(sourceUri).move(file);
  return file;
}

export function removeTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
