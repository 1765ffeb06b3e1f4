// Fails on an import cycle, type imports included. ESLint's import/no-cycle is far slower on this project.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ModuleResolutionKind, preProcessFile, resolveModuleName, sys } from 'typescript';

const SOURCE_DIRECTORIES = ['src', 'dev', 'bench', 'scripts', 'tests'];
const COMPILER_OPTIONS = { moduleResolution: ModuleResolutionKind.Bundler };

const checkedPaths = new Set<string>();

function listImportedPaths(filePath: string): string[] {
  return preProcessFile(readFileSync(filePath, 'utf8'))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .flatMap(
      ({ fileName }) => resolveModuleName(fileName, filePath, COMPILER_OPTIONS, sys).resolvedModule ?? [],
    )
    .map(({ resolvedFileName }) => path.relative('.', resolvedFileName));
}

/** `importerPaths` is the chain of imports that leads to `filePath`. */
function checkImports(filePath: string, importerPaths: string[]): void {
  if (checkedPaths.has(filePath)) return;
  const chain = [...importerPaths, filePath];
  if (importerPaths.includes(filePath)) {
    throw new Error(`import cycle: ${chain.slice(chain.indexOf(filePath)).join(' -> ')}`);
  }
  for (const importedPath of listImportedPaths(filePath)) checkImports(importedPath, chain);
  checkedPaths.add(filePath);
}

for (const directory of SOURCE_DIRECTORIES) {
  for (const filePath of sys.readDirectory(directory, ['.ts', '.tsx'])) checkImports(filePath, []);
}
console.log(`${checkedPaths.size} modules, no import cycle`);
