import ts from 'typescript';
import {
  createFinding,
  findNodes,
  getLocalDeclaration,
  type Finding,
} from './project';

/** Globals that Hermes or React Native implements correctly. Check the source before adding one. */
const PHONE_GLOBALS = new Set(
  `Array ArrayBuffer BigInt Boolean DataView Date Error Infinity Int32Array Intl
   JSON Map Math NaN Number Object Promise RangeError RegExp Set String Symbol
   TypeError Uint16Array Uint32Array Uint8Array WeakMap WeakSet
   AbortController Request XMLHttpRequest fetch
   atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent
   isFinite isNaN parseFloat parseInt
   cancelAnimationFrame clearInterval clearTimeout queueMicrotask
   requestAnimationFrame setInterval setTimeout
   console navigator performance`.split(/\s+/),
);

/** Node's types are in scope, so tsc accepts globals that only Jest and the preview have. */
export function findUnknownGlobals(file: ts.SourceFile): Finding[] {
  return findNodes(file, ts.isIdentifier)
    .filter(
      name =>
        !PHONE_GLOBALS.has(name.text) &&
        getLocalDeclaration(name)?.getSourceFile().isDeclarationFile,
    )
    .map(name => createFinding(name, `${name.text} is not a phone global`));
}
