export default {
  input: './server/openapi.json',
  output: { path: 'src/services/api/generated', entryFile: false },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
};
