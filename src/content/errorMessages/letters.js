export const LETTER_MESSAGES = {
  letterAlreadySent: "This letter is marked as sent, so it can't be changed.",
};
