/** Every file in the data directory is named `<record id>_<revision>.<extension>`. */
export interface RecordFile {
  path: string;
  id: string;
  /** The revision whose write or delete created the file. */
  revision: number;
  extension: string;
}

const FILE_NAME_PATTERN = /\/([^/_]+)_(\d+)\.([^/]+)$/;

export function createFilePath(
  directoryPath: string,
  { id, revision, extension }: Omit<RecordFile, 'path'>,
): string {
  return `${directoryPath}/${id}_${revision}.${extension}`;
}

/** Omits paths that `createFilePath` did not create. */
export function parseFilePaths(files: { path: string }[]): RecordFile[] {
  return files.flatMap(({ path }) => {
    const match = FILE_NAME_PATTERN.exec(path);
    return match ? [{ path, id: match[1], revision: Number(match[2]), extension: match[3] }] : [];
  });
}
