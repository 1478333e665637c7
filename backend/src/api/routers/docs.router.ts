import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';

import { OPENAPI_DOCUMENT } from '../../config/openapi.config';

export function createDocsRouter(): Router {
  const router = Router();
  router.get('/openapi.json', (_request, response) => response.json(OPENAPI_DOCUMENT));
  router.use('/docs', swaggerUi.serve);
  router.get('/docs', swaggerUi.setup(OPENAPI_DOCUMENT, { customSiteTitle: 'Fivetill API' }));
  return router;
}
