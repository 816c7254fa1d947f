import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import typescript from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}', 'mobile/__tests__/**'];

const SERVER = path.join(import.meta.dirname, 'server/src');
const registry = readFileSync(path.join(SERVER, 'features.ts'), 'utf8');
const featureOrder = [...registry.matchAll(/^ {2}(\w+)Feature,/gm)].map(([, name]) =>
  name.toLowerCase(),
);

/** The platform is lowest, then the features in their registry's order, then the wiring. */
function layerOf(file) {
  const [folder, feature = ''] = path.relative(SERVER, file).split(path.sep);
  if (folder === 'platform') return -1;
  const index = folder === 'features' ? featureOrder.indexOf(feature.replaceAll('-', '')) : -1;
  return index < 0 ? Infinity : index;
}

const importsDownwards = {
  create: (context) => ({
    'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration'({
      source,
    }) {
      if (!source?.value?.startsWith('.')) return;
      if (layerOf(path.join(context.filename, '..', source.value)) > layerOf(context.filename))
        context.report({ node: source, message: 'Import only downwards. Raise a hook instead.' });
    },
  }),
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{ios,android,public}', '**/test-results']),
  {
    files: ['mobile/**'],
    extends: [expo],
    // The compiler checks imports already, and far more quickly.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx,mts,mjs}'], extends: [typescript.configs.recommended] },
  {
    files: ['{core,server,dev}/**/*.ts'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    // Map-backed stores and Fastify plugins are async by contract, with nothing to await.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath, or the whole library lands in the bundle.',
          })),
          patterns: [
            {
              regex: '^(@debei|(\\.\\./)*\\.\\.)/(dev|test)(/|$)',
              message: 'Shipped code never imports stand-ins: entry points hand them in.',
            },
          ],
        },
      ],
    },
  },
  {
    // Metro moves whatever two screens import into the scripts that every first visit downloads.
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...tests, 'mobile/forms/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(zod|@hookform/resolvers|@debei/core/schemas)(/|$)|^@/forms/(?!resolverFor|changes)',
              allowTypeImports: true,
              message: 'Go through forms/resolverFor, or zod lands in the first download.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    plugins: { layers: { rules: { downwards: importsDownwards } } },
    rules: {
      'layers/downwards': 'error',
      // That is how a feature adds its stores to the shared type.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  prettier,
);
