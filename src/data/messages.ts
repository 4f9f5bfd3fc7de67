export const REMINDER_MESSAGE = 'Time for a pressure relief lift';
export const SAVE_FAILURE_MESSAGE = "Couldn't save, try again";
