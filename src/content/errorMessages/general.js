export const GENERAL_MESSAGES = {
  databaseTooNew:
    'Your records were saved by a newer version of Tallykeep. Update the app to open them. Nothing has been changed.',
  databaseUnavailable:
    "Tallykeep couldn't open your records. Nothing has been changed. Check that your phone has free space, then try again. Deleting the app deletes your records, so reinstall it only if you have a backup file to restore.",
  recordNotFound: 'This record is no longer here. It may have been deleted.',
  validationFailed: ({ fieldErrors }) => Object.values(fieldErrors)[0],
  printFailed: "Your phone couldn't make the PDF. Please try again.",
};
