/** An empty `directoryPath` is the root. */
export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

export function getFileName(filePath: string): string {
  return filePath.slice(filePath.lastIndexOf('/') + 1);
}

export function getParentPath(filePath: string): string {
  return filePath.slice(0, Math.max(filePath.lastIndexOf('/'), 0));
}
