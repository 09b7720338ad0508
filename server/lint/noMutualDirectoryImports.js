import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { memoize } from 'es-toolkit';
import typescript from 'typescript';

function resolveImport(filePath, specifier) {
  return path.resolve(path.dirname(filePath), specifier);
}

/** The sibling directories at which two paths diverge. Undefined when one file is in their common parent. */
function findSiblingDirectories(firstPath, secondPath) {
  const [first, second] = [firstPath, secondPath].map((file) => path.dirname(file).split(path.sep));
  const index = first.findIndex((name, position) => name !== second[position]);
  if (index === -1 || index >= second.length) return undefined;
  return [first, second].map((names) => names.slice(0, index + 1).join(path.sep));
}

const listImportedPaths = memoize((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .flatMap((file) => {
      const filePath = path.join(directory, file);
      return typescript
        .preProcessFile(readFileSync(filePath, 'utf8'))
        .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
        .map(({ fileName }) => resolveImport(filePath, fileName));
    }),
);

/** An ESLint rule: no two sibling directories, at any depth, import each other. */
export const noMutualDirectoryImports = {
  meta: {
    type: 'problem',
    messages: { mutual: '{{importedName}} imports {{ownName}}. Move what they share below both.' },
  },
  create(context) {
    function checkImport({ source }) {
      if (!source?.value?.startsWith('.')) return;
      const importedPath = resolveImport(context.filename, source.value);
      const directories = findSiblingDirectories(context.filename, importedPath);
      if (!directories) return;

      const [ownDirectory, importedDirectory] = directories;
      const isMutual = listImportedPaths(importedDirectory).some((filePath) =>
        filePath.startsWith(ownDirectory + path.sep),
      );
      if (!isMutual) return;
      const [ownName, importedName] = directories.map((directory) => path.basename(directory));
      context.report({ node: source, messageId: 'mutual', data: { ownName, importedName } });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration':
        checkImport,
    };
  },
};
