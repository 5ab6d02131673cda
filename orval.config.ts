import { defineConfig } from 'orval';

export default defineConfig({
  fernpay: {
    input: 'server/openapi.yaml',
    output: {
      target: 'src/api/generated/index.ts',
      client: 'axios-functions',
      override: { mutator: { path: 'src/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
