import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/api/generated',
  plugins: [{ name: '@hey-api/client-axios', throwOnError: true }, '@tanstack/react-query'],
});
