const PAUSE_MS = 2;

/**
 * Stores each reply while the next request is under way. `next` gives that request, or nothing
 * at the end. The pause between them lets it leave, and lets the screen answer a touch.
 */
export async function overlapped<Reply>(
  first: Promise<Reply> | undefined,
  next: (reply: Reply) => Promise<Reply> | undefined,
  keep: (reply: Reply) => void,
) {
  for (let request = first; request;) {
    const reply: Reply = await request;
    request = next(reply);
    if (request) {
      request.catch(() => {});
      await new Promise<void>(resolve => setTimeout(resolve, PAUSE_MS));
    }
    keep(reply);
  }
}
