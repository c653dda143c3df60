import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../http/createOpenApiDocument.js';
import { routes } from '../routes.js';

const document = createOpenApiDocument(routes);
writeFileSync(new URL('../../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
