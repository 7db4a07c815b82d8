import { formatFileSize } from '../../domain/text.js';

export const BACKUP_MESSAGES = {
  wrongPassphrase:
    'Could not decrypt. Check the passphrase, including capitals and spaces. Nothing has been changed.',
  backupForeign:
    "That file isn't a Tallykeep backup. Look for one whose name ends in .tallykeep. Nothing has been changed.",
  backupTruncated:
    'That backup is incomplete. It may not have finished downloading or copying, so fetch it again. Nothing has been changed.',
  backupDamaged:
    "That backup is damaged and can't be used. Try another copy, or an earlier backup. Nothing has been changed.",
  backupTooNew:
    'That backup was made by a newer version of Tallykeep. Update the app, then try again. Nothing has been changed.',
  backupUnreadable:
    "Tallykeep couldn't read that file. If it's in cloud storage, download it first. Nothing has been changed.",
  backupTooManyRecords:
    'A backup can hold 64 MB of written records, not counting attached files, and you have more than that. Delete old packs or letters you no longer need, then try again.',
  backupFailed: "The backup didn't finish. Your records haven't changed. Please try again.",
  backupNotSaved: "The backup couldn't be saved there. Choose another folder, or share it instead.",
  restoreFailed: "The restore didn't finish. Your records are as they were. Please try again.",
  storageFull: ({ missingBytes }) =>
    `There isn't enough free space. Free up ${missingBytes ? `at least ${formatFileSize(missingBytes)}` : 'some space'}, then try again. Your records haven't changed.`,
};
