import ts from 'typescript';
import { compileNativeStyles } from './compile-styles';
import {
  checker,
  createFinding,
  findNodes,
  getOriginalDeclaration,
  isLibraryNode,
  VIOLATIONS_PATH,
  type Finding,
} from './project';

/** NativeWind applies `className` to these components of React Native, and to no other library's. */
const STYLED_TAG =
  /^(ActivityIndicator|FlatList|Image|(Native)?Text|Pressable|ScrollView|TextInput|View)$/;
const CLASS_ATTRIBUTE = /^className$|ClassName$/;
const CLASS_VARIABLE = /_CLASS(ES)?$|Class(Name)?$|^className$/;

const { rules = {} } = compileNativeStyles(VIOLATIONS_PATH);

/** Returns the strings that `value` can evaluate to or contain, leaving out conditions and keys. */
function getStrings(value: ts.Node): ts.LiteralLikeNode[] {
  if (ts.isStringLiteralLike(value) || ts.isTemplateLiteralToken(value)) {
    return [value];
  }
  if (ts.isConditionalExpression(value)) {
    return [value.whenTrue, value.whenFalse].flatMap(getStrings);
  }
  if (ts.isBinaryExpression(value)) {
    return getStrings(value.right);
  }
  if (ts.isPropertyAssignment(value)) {
    return getStrings(value.initializer);
  }
  return ts.isElementAccessExpression(value)
    ? []
    : value.getChildren().flatMap(getStrings);
}

function hasClassValue(
  node: ts.Node,
): node is ts.Node & { initializer: ts.Node } {
  const { name, initializer } = node as ts.VariableDeclaration;
  const pattern = ts.isJsxAttribute(node) ? CLASS_ATTRIBUTE : CLASS_VARIABLE;
  return Boolean(name && initializer) && pattern.test(name.getText());
}

function getClassProblem(className: string): string | undefined {
  const rule = rules[className];
  if (rule === undefined || rule.warnings?.length) {
    return 'is dropped on a phone';
  }
  // Adding such a class after the first render remounts the component.
  return rule.variables || rule.animation || rule.container
    ? 'makes NativeWind wrap the component'
    : undefined;
}

export function findUnsupportedClasses(file: ts.SourceFile): Finding[] {
  return findNodes(file, hasClassValue)
    .flatMap(({ initializer }) => getStrings(initializer))
    .flatMap(literal =>
      (literal.text.match(/\S+/g) ?? []).flatMap(className => {
        const problem = getClassProblem(className);
        return problem ? createFinding(literal, `${className} ${problem}`) : [];
      }),
    );
}

export function findMisplacedClasses(file: ts.SourceFile): Finding[] {
  return findNodes(file, ts.isJsxAttribute)
    .filter(attribute => CLASS_ATTRIBUTE.test(attribute.name.getText()))
    .flatMap(attribute => {
      const { tagName } = attribute.parent.parent;
      const tag = tagName.getText();
      const declaration = ts.isIdentifier(tagName)
        ? getOriginalDeclaration(tagName)
        : checker.getSymbolAtLocation(tagName)?.declarations?.[0];
      if (declaration && isLibraryNode(declaration) && !STYLED_TAG.test(tag)) {
        return createFinding(attribute, `${tag} ignores className`);
      }
      return tag === 'View' && attribute.getText().includes('active:')
        ? createFinding(attribute, 'active: turns a View into a Pressable')
        : [];
    });
}
