/** A full disk is the only cause of a failed write that the user can remove. */
export const FREE_STORAGE_ADVICE = 'Check that your device has free storage.';

/** `subject` completes "Couldn't save …", as in `the route`. */
export function describeSaveFailure(subject: string): string {
  return `Couldn't save ${subject}. ${FREE_STORAGE_ADVICE}`;
}
