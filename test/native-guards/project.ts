import path from 'node:path';
import ts from 'typescript';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const VIOLATIONS_PATH = path.join(__dirname, 'violations.tsx');

const config = ts.getParsedCommandLineOfConfigFile(
  path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
  { allowJs: true },
  { ...ts.sys, onUnRecoverableConfigFileDiagnostic: () => {} },
)!;
const program = ts.createProgram(
  [
    ...config.fileNames,
    path.join(PROJECT_DIRECTORY, 'index.js'),
    VIOLATIONS_PATH,
  ],
  config.options,
);

export const checker = program.getTypeChecker();

export function getSourceFile(filePath: string): ts.SourceFile {
  return program.getSourceFile(path.resolve(PROJECT_DIRECTORY, filePath))!;
}

/** Every file of the app, without tests. */
export const APP_FILES = config.fileNames
  .map(getSourceFile)
  .filter(file => !file.isDeclarationFile);

export function isLibraryNode(node: ts.Node): boolean {
  return node.getSourceFile().fileName.includes('/node_modules/');
}

/** Returns `root` and its descendants that match `isMatch`, leaving out types. */
export function findNodes<Match extends ts.Node>(
  root: ts.Node,
  isMatch: (node: ts.Node) => node is Match,
): Match[] {
  const matches: Match[] = [];
  function visit(node: ts.Node): void {
    if (isMatch(node)) {
      matches.push(node);
    }
    if (!ts.isTypeNode(node)) {
      node.forEachChild(visit);
    }
  }
  visit(root);
  return matches;
}

/** Returns the declaration of the variable that `name` reads. For an import, that is its specifier. */
export function getLocalDeclaration(
  name: ts.Identifier,
): ts.Declaration | undefined {
  const { parent } = name;
  if (ts.isShorthandPropertyAssignment(parent)) {
    return checker.getShorthandAssignmentValueSymbol(parent)?.declarations?.[0];
  }
  const isPropertyName =
    ('name' in parent && parent.name === name) ||
    ('propertyName' in parent && parent.propertyName === name);
  return isPropertyName
    ? undefined
    : checker.getSymbolAtLocation(name)?.declarations?.[0];
}

/** Like `getLocalDeclaration`, but follows imports to their source. */
export function getOriginalDeclaration(
  name: ts.Identifier,
): ts.Declaration | undefined {
  const declaration = getLocalDeclaration(name);
  if (
    declaration &&
    (ts.isImportSpecifier(declaration) || ts.isImportClause(declaration))
  ) {
    const alias = checker.getSymbolAtLocation(declaration.name!)!;
    return checker.getAliasedSymbol(alias).valueDeclaration;
  }
  return declaration;
}

export function getUnionMembers(type: ts.Type): ts.Type[] {
  return type.isUnion() ? type.types : [type];
}

export interface Finding {
  location: string;
  message: string;
}

export function createFinding(node: ts.Node, message: string): Finding {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  const relativePath = path.relative(PROJECT_DIRECTORY, file.fileName);
  return { location: `${relativePath}:${line + 1}`, message };
}
