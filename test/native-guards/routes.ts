import ts from 'typescript';
import {
  checker,
  createFinding,
  findNodes,
  getLocalDeclaration,
  getOriginalDeclaration,
  isLibraryNode,
  type Finding,
} from './project';

function isComponentGetter(node: ts.Node): node is ts.ArrowFunction {
  const owner = ts.isArrowFunction(node)
    ? ts.findAncestor(
        node,
        item => ts.isPropertyAssignment(item) || ts.isJsxAttribute(item),
      )
    : undefined;
  return owner?.getFirstToken()?.getText() === 'getComponent';
}

function rendersScreen(node: ts.Node, visited = new Set<ts.Node>()): boolean {
  visited.add(node);
  return findNodes(node, ts.isIdentifier)
    .filter(name => /^[A-Z][a-z]/.test(name.text))
    .some(name => {
      const declaration = getOriginalDeclaration(name);
      return (
        declaration !== undefined &&
        !isLibraryNode(declaration) &&
        !visited.has(declaration) &&
        (name.text === 'Screen' || rendersScreen(declaration, visited))
      );
    });
}

/** `Screen` is what keeps content inside the safe area and above the keyboard. */
export function findRoutesWithoutScreen(file: ts.SourceFile): Finding[] {
  return findNodes(file, isComponentGetter)
    .filter(getter => !rendersScreen(getter))
    .map(getter =>
      createFinding(getter, `${getter.body.getText()} renders no Screen`),
    );
}

/** Metro moves a named import to where it is read, and a navigator calls `getComponent` on the first visit. */
function isLoadedOnVisit(statement: ts.Node): boolean {
  const uses = findNodes(statement.getSourceFile(), ts.isIdentifier).filter(
    name =>
      ts.findAncestor(getLocalDeclaration(name), node => node === statement),
  );
  return (
    uses.length > 0 &&
    uses.every(name => ts.findAncestor(name, isComponentGetter))
  );
}

function getEagerSpecifiers(file: ts.SourceFile): ts.StringLiteral[] {
  return file.statements.flatMap(statement => {
    const isEager = ts.isImportDeclaration(statement)
      ? !statement.importClause?.isTypeOnly && !isLoadedOnVisit(statement)
      : ts.isExportDeclaration(statement) && !statement.isTypeOnly;
    const { moduleSpecifier } = statement as ts.ExportDeclaration;
    return isEager && moduleSpecifier
      ? (moduleSpecifier as ts.StringLiteral)
      : [];
  });
}

/** Returns every package that `entryFiles` can load before the user opens another route. */
export function getEagerPackages(entryFiles: ts.SourceFile[]): string[] {
  const files = new Set(entryFiles);
  const packages = new Set<string>();
  for (const file of files) {
    for (const specifier of getEagerSpecifiers(file)) {
      const target = checker.getSymbolAtLocation(specifier)?.valueDeclaration;
      if (!specifier.text.startsWith('.')) {
        packages.add(specifier.text);
      } else if (target !== undefined) {
        files.add(target.getSourceFile());
      }
    }
  }
  return [...packages];
}
