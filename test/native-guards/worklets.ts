import ts from 'typescript';
import {
  checker,
  createFinding,
  findNodes,
  getLocalDeclaration,
  getOriginalDeclaration,
  getUnionMembers,
  isLibraryNode,
  type Finding,
} from './project';

/** The Babel plugin turns the function arguments of these into worklets. */
const WORKLET_CONSUMER =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|with[A-Z]\w+|(run|schedule)OnUI)$/;
const GESTURE_HOOK = /^use\w+Gesture$/;
const WORKLET_LIBRARY =
  /\/react-native-(reanimated|worklets|gesture-handler)\/|\/@?types(cript)?\/|\/globals\.d\.ts$/;

function getCalleeName(node: ts.Node | undefined): string {
  return node && ts.isCallExpression(node) ? node.expression.getText() : '';
}

function isGestureCallback(node: ts.Node): boolean {
  const options = node.parent.parent;
  return (
    ts.isPropertyAssignment(node.parent) &&
    GESTURE_HOOK.test(getCalleeName(options.parent)) &&
    !/(runOnJS|disableReanimated): true/.test(options.getText())
  );
}

function isWorklet(node: ts.Node): node is ts.FunctionLikeDeclaration {
  if (!ts.isFunctionLike(node)) {
    return false;
  }
  const { body } = node as ts.FunctionLikeDeclaration;
  return (
    (body !== undefined &&
      ts.isBlock(body) &&
      body.statements[0]?.getText() === "'worklet';") ||
    WORKLET_CONSUMER.test(getCalleeName(node.parent)) ||
    isGestureCallback(node)
  );
}

function declaresWorklet(declaration: ts.Node): boolean {
  const value = ts.isVariableDeclaration(declaration)
    ? declaration.initializer
    : declaration;
  return getCalleeName(value) === 'useCallback'
    ? isWorklet((value as ts.CallExpression).arguments[0])
    : value !== undefined && isWorklet(value);
}

function isScheduledOnJavaScriptThread(name: ts.Identifier): boolean {
  return (
    /^(scheduleOnRN|runOnJS)$/.test(getCalleeName(name.parent)) &&
    (name.parent as ts.CallExpression).arguments[0] === name
  );
}

/** Class instances, refs and objects with methods lose their behaviour when copied to the UI thread. */
function isCopyable(type: ts.Type): boolean {
  const symbol = type.getSymbol();
  const hasOwnMethod = type.getProperties().some(property => {
    const declaration = property.declarations?.[0];
    return (
      declaration !== undefined &&
      !isLibraryNode(declaration) &&
      checker.getTypeOfSymbol(property).getCallSignatures().length > 0
    );
  });
  const isInstance = Boolean(symbol && symbol.flags & ts.SymbolFlags.Class);
  return !hasOwnMethod && !isInstance && symbol?.name !== 'RefObject';
}

function getCaptureProblem(
  name: ts.Identifier,
  worklet: ts.Node,
): string | undefined {
  const local = getLocalDeclaration(name);
  const original = getOriginalDeclaration(name);
  if (!local || !original || ts.findAncestor(local, node => node === worklet)) {
    return undefined;
  }
  if (isLibraryNode(original)) {
    return WORKLET_LIBRARY.test(original.getSourceFile().fileName)
      ? undefined
      : 'is from a library without worklets';
  }
  const getScope = (node: ts.Node) =>
    ts.findAncestor(node.parent, ts.isFunctionLike);
  const isHoisted = ts.isFunctionDeclaration(local) && !isWorklet(local);
  if (
    local.pos >= worklet.end &&
    getScope(local) === getScope(worklet) &&
    !isHoisted
  ) {
    return 'is defined after the worklet that captures it';
  }
  const types = getUnionMembers(checker.getTypeAtLocation(name));
  if (types.some(type => type.getCallSignatures().length > 0)) {
    return declaresWorklet(original) || isScheduledOnJavaScriptThread(name)
      ? undefined
      : 'is not a worklet';
  }
  return types.every(isCopyable)
    ? undefined
    : 'cannot be copied to the UI thread';
}

/** Jest and the preview have one thread, so they run captures that crash a phone. */
export function findWorkletCaptures(file: ts.SourceFile): Finding[] {
  return findNodes(file, isWorklet)
    .filter(worklet => !ts.findAncestor(worklet.parent, isWorklet))
    .flatMap(worklet =>
      findNodes(worklet, ts.isIdentifier).flatMap(name => {
        const problem = getCaptureProblem(name, worklet);
        return problem ? createFinding(name, `${name.text} ${problem}`) : [];
      }),
    );
}
