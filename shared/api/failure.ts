/** The body of every reply with a status of 400 or more. */
export interface Failure {
  statusCode: number;
  /** A sentence that can be shown to the user. */
  message: string;
  /** What is wrong with each field of the request. */
  fields?: Record<string, string>;
}

export const messageOf = (error: unknown) =>
  error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
