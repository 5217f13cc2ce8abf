const SOCKET_FAILURE =
  /^E(CONN(REFUSED|RESET|ABORTED)|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;

/** SQLSTATEs of a broken connection, and of a database that is stopping, starting, full or closed. */
const UNAVAILABLE_STATE = /^(080..|57P0.|53300|55000|3D000)$/;

/** pg and TypeORM give these failures no code. */
const DROPPED_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable|Query runner already released)/;

export function isDatabaseLost(error: unknown): boolean {
  const { code = '', message = '' }: Partial<NodeJS.ErrnoException> =
    Object(error);
  return (
    SOCKET_FAILURE.test(code) ||
    UNAVAILABLE_STATE.test(code) ||
    DROPPED_CONNECTION.test(message)
  );
}
