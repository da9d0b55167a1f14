import { writeFileSync } from 'node:fs';
import { renderOpenApiDocument } from '../api.js';

writeFileSync(new URL('../../openapi.json', import.meta.url), renderOpenApiDocument());
