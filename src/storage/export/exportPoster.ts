import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { unwrap } from 'jotai/utils';
import { getParentPath } from '../../domain/files/filePath';
import { getServices } from '../../services/services';

const POSTER_WIDTH = 320;

/** The uri of a picture beside the video at `outputPath`. Null while it is extracted, and if that fails. */
export const getPosterUriAtom = atomFamily((outputPath: string) =>
  unwrap(
    atom(async (get) => {
      const { files, frameExtractor } = getServices(get);
      const posterPath = `${getParentPath(outputPath)}/poster.jpg`;
      try {
        if (!(await files.getFileSize(posterPath))) {
          const media = { uri: files.getUri(outputPath) };
          await frameExtractor.extractFrame({
            media,
            clipTimeMs: 0,
            maxWidth: POSTER_WIDTH,
            outputPath: posterPath,
          });
        }
        return files.getUri(posterPath);
      } catch {
        return null;
      }
    }),
    () => null,
  ),
);
