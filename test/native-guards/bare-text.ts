import ts from 'typescript';
import {
  checker,
  createFinding,
  findNodes,
  getUnionMembers,
  type Finding,
} from './project';

const TEXT_PARENT = /Text$|^Markdown$/;

function isText(child: ts.JsxChild): boolean {
  if (ts.isJsxText(child)) {
    return !child.containsOnlyTriviaWhiteSpaces;
  }
  if (!ts.isJsxExpression(child) || child.expression === undefined) {
    return false;
  }
  const types = getUnionMembers(checker.getTypeAtLocation(child.expression));
  // Only `ReactNode` includes bigint. Its content is checked where it is written.
  const isReactNode = types.some(type => type.flags & ts.TypeFlags.BigIntLike);
  return (
    !isReactNode &&
    types.some(
      type =>
        type.flags & (ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike) &&
        !(type.isStringLiteral() && type.value === ''),
    )
  );
}

/** A browser draws a string or a number in any element. A phone draws it only in `Text`. */
export function findBareText(file: ts.SourceFile): Finding[] {
  return findNodes(file, ts.isJsxElement).flatMap(element => {
    const tag = element.openingElement.tagName.getText();
    return TEXT_PARENT.test(tag)
      ? []
      : element.children
          .filter(isText)
          .map(child => createFinding(child, `Text directly inside ${tag}`));
  });
}
