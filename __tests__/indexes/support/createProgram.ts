import ts from 'typescript';

const COMPILER_OPTIONS: ts.CompilerOptions = {
  baseUrl: process.cwd(),
  lib: ['lib.es2023.d.ts'],
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  strict: true,
  target: ts.ScriptTarget.ESNext,
  types: [],
};

/**
 * Parses the files and what they import from the project. Libraries are left unresolved, since their
 * declarations take most of the time and their calls are recognised by name.
 */
export function createProgram(fileNames: string[], readFile = ts.sys.readFile): ts.Program {
  const host = ts.createCompilerHost(COMPILER_OPTIONS, true);
  host.readFile = readFile;
  host.fileExists = fileName => !fileName.includes('/node_modules/') && ts.sys.fileExists(fileName);
  return ts.createProgram(fileNames, COMPILER_OPTIONS, host);
}
