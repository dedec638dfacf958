import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', requests: false },
    // A captive portal answers 200 with HTML, so every response is validated.
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});
