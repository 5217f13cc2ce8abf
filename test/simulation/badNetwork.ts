import { ApiError, UNREACHABLE } from '../../services/api';

/** A client whose requests get lost, repeated and replayed late, and whose replies get lost. */
export function badNetwork(api, roll, whileUnderWay) {
  const earlier = [];
  const unreliable =
    method =>
    async (...given) => {
      const send = () => api[method](...given);
      if (roll(10) === 0) {
        throw new ApiError(UNREACHABLE, 'The request was lost');
      }
      earlier.push(send);
      let reply = await send();
      if (roll(6) === 0) {
        reply = await send();
      }
      if (roll(6) === 0) {
        await earlier[roll(earlier.length)]();
      }
      if (roll(4) === 0) {
        whileUnderWay();
      }
      if (roll(4) === 0) {
        throw new ApiError(UNREACHABLE, 'The reply was lost');
      }
      return reply;
    };
  return { ...api, get: unreliable('get'), post: unreliable('post') };
}
