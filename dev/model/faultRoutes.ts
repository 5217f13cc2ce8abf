import { text } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import { MODEL_FAULTS, type ModelStandIn } from './standIn';

/** Serves `/model/fault` to the preview's panel. The body is a fault's name, or empty for none. */
export const createFaultRoutes = (model: ModelStandIn): Plugin => ({
  name: 'model-fault',
  configureServer({ middlewares }) {
    middlewares.use('/model/fault', (request, response, next) => {
      text(request).then(body => {
        if (request.method === 'PUT') {
          model.fault = MODEL_FAULTS.find(fault => fault === body) ?? null;
        }
        response.end(model.fault ?? '');
      }, next);
    });
  },
});
