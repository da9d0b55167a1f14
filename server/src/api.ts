import { accountRouter } from './account/router.js';
import { authRouter } from './auth/router.js';
import { clientFrameSchema } from './chat/client-frames.js';
import { serverFrameSchema } from './chat/server-frames.js';
import { devicesRouter } from './devices/router.js';
import { healthRouter } from './health/router.js';
import { createRouter } from './http/router.js';
import { modelsRouter } from './models/router.js';
import { plansRouter } from './plans/router.js';
import { purchasesRouter } from './purchases/router.js';
import { smsRouter } from './sms/router.js';
import { usageRouter } from './usage/router.js';

export const apiRouter = createRouter()
  .route('/', healthRouter)
  .route('/', authRouter)
  .route('/', accountRouter)
  .route('/', plansRouter)
  .route('/', modelsRouter)
  .route('/', usageRouter)
  .route('/', purchasesRouter)
  .route('/', devicesRouter)
  .route('/', smsRouter);

apiRouter.openAPIRegistry.register('ClientFrame', clientFrameSchema);
apiRouter.openAPIRegistry.register('ServerFrame', serverFrameSchema);
apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});

/** Returns the content of `openapi.json`. */
export function renderOpenApiDocument(): string {
  const document = apiRouter.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {
      title: 'Satchel API',
      version: '1.0.0',
      description: 'The WebSocket at /ws carries the components ClientFrame and ServerFrame.',
    },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
