import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import typescript from 'typescript';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

/** The name of the folder of `src` that holds `filePath`, or undefined for a file outside one. */
function getFolderName(filePath) {
  const [name, ...rest] = path.relative(SOURCE_DIRECTORY, filePath).split(path.sep);
  return rest.length > 0 && name !== '..' ? name : undefined;
}

function getImportedFolderName(filePath, specifier) {
  if (!specifier.startsWith('.')) return undefined;
  return getFolderName(path.resolve(path.dirname(filePath), specifier));
}

function listImportedFolderNames(folderName) {
  const directory = path.join(SOURCE_DIRECTORY, folderName);
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .flatMap((file) => {
      const filePath = path.join(directory, file);
      const { importedFiles } = typescript.preProcessFile(readFileSync(filePath, 'utf8'));
      return importedFiles.map(({ fileName }) => getImportedFolderName(filePath, fileName));
    });
}

const importedNamesByFolder = new Map();

function importsFolder(folderName, importedName) {
  if (!importedNamesByFolder.has(folderName))
    importedNamesByFolder.set(folderName, new Set(listImportedFolderNames(folderName)));
  return importedNamesByFolder.get(folderName).has(importedName);
}

/** An ESLint rule: no two folders of `src` import each other. */
export const noMutualFolderImports = {
  meta: {
    type: 'problem',
    messages: {
      mutual: '{{importedName}} imports {{folderName}}. Move what they share below both.',
    },
  },
  create(context) {
    const folderName = getFolderName(context.filename);
    return {
      ImportDeclaration({ source }) {
        const importedName = getImportedFolderName(context.filename, source.value);
        if (!folderName || !importedName || importedName === folderName) return;
        if (importsFolder(importedName, folderName))
          context.report({ node: source, messageId: 'mutual', data: { folderName, importedName } });
      },
    };
  },
};
