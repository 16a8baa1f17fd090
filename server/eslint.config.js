import {defineConfig} from 'eslint/config';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import tseslint from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist', 'migrations']},
  tseslint.configs.strict,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-extraneous-dependencies': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'import-x/no-extraneous-dependencies': ['error', {devDependencies: false}],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: `${import.meta.dirname}/src`,
          zones: [
            {target: 'modules', from: 'web'},
            {target: ['db', 'gateways', 'lib'], from: ['modules', 'web']},
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '**/bench/**'],
              message: 'Production source must not import from dev/, test/ or bench/.',
            },
          ],
        },
      ],
    },
  },
);
