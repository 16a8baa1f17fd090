/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/services/api.ts',
  apiImport: 'api',
  outputFile: './src/services/generatedApi.ts',
  exportName: 'generatedApi',
  encodePathParams: true,
  hooks: {queries: true, lazyQueries: true, mutations: true},
};
