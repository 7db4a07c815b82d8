import { useEffect, useState } from 'react';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { AppError } from '../../../domain/errors.js';
import { useAction } from '../../../hooks/useAction.js';
import {
  discardPickedFiles,
  discardStagedFiles,
  stageFile,
  stageRotatedPhoto,
} from '../../../services/documentFileService.js';
import { discardPaths } from '../../../services/storageService.js';

const PASSWORD_ERROR_CODES = ['pdfPasswordRequired', 'pdfPasswordIncorrect'];

/**
 * Stages picked files one at a time into the `files` value of `form`, and deletes every temporary
 * file when the screen closes. A refused file joins `failures` and does not stop the others.
 */
export function useFileStaging(form) {
  const context = useServiceContext();
  const [temporaryPaths] = useState(() => new Set());
  const [abortController] = useState(() => new AbortController());
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState([]);
  const [passwordRequest, setPasswordRequest] = useState(null);

  useEffect(
    () => () => {
      abortController.abort();
      discardPaths(context, [...temporaryPaths]);
    },
    [abortController, context, temporaryPaths],
  );

  async function updateFiles(stagedFile, getNextFiles) {
    if (abortController.signal.aborted) {
      await discardStagedFiles(context, [stagedFile]);
      return;
    }
    temporaryPaths.add(stagedFile.filePath);
    form.clearErrors('files');
    form.setValue('files', getNextFiles(form.getValues('files')), { shouldDirty: true });
  }

  async function requestPassword(fileName, error) {
    const password = await new Promise((onAnswer) =>
      setPasswordRequest({ fileName, error, onAnswer }),
    );
    setPasswordRequest(null);
    if (password === null) {
      throw new AppError('pdfPasswordRequired', 'The password prompt was cancelled');
    }
    return password;
  }

  async function stageWithPasswordPrompt(pickedFile) {
    try {
      return await stageFile(context, pickedFile);
    } catch (error) {
      if (!PASSWORD_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      const password = await requestPassword(pickedFile.name, error);
      return stageWithPasswordPrompt({ ...pickedFile, password });
    }
  }

  async function addFiles(pickedFiles) {
    pickedFiles.forEach(({ path }) => temporaryPaths.add(path));
    setFailures([]);
    for (const [index, pickedFile] of pickedFiles.entries()) {
      setProgress({ index, fileCount: pickedFiles.length });
      try {
        const stagedFile = await stageWithPasswordPrompt(pickedFile);
        await updateFiles(stagedFile, (files) => [...files, stagedFile]);
      } catch (error) {
        setFailures((earlierFailures) => [...earlierFailures, { ...pickedFile, error }]);
      }
      await discardPickedFiles(context, [pickedFile]);
    }
    setProgress(null);
  }

  const rotatePhoto = useAction(async (photo) => {
    const rotatedPhoto = await stageRotatedPhoto(context, photo);
    await updateFiles(rotatedPhoto, (files) =>
      files.map((file) => (file.filePath === photo.filePath ? rotatedPhoto : file)),
    );
  });

  return { addFiles, rotatePhoto, progress, failures, passwordRequest };
}
