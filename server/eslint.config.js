import {defineConfig} from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist', 'migrations']},
  tseslint.configs.strict,
  {rules: {eqeqeq: 'error'}},
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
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
