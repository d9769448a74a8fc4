import { readFileSync } from 'node:fs';

import ts from 'typescript';

const CLASS_HOLDER_PATTERN = /ClassName|^className$|_CLASSES$|^clsx$/;
/** The react-native components that NativeWind registers and the app uses. */
const STYLED_COMPONENTS = ['Image', 'Pressable', 'ScrollView', 'Text', 'TextInput', 'View'];

function parseSourceFiles(): ts.SourceFile[] {
  return ts.sys
    .readDirectory('src', ['.tsx'], ['**/*.test.tsx'])
    .map((path) =>
      ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true),
    );
}

function listNodes(root: ts.Node): ts.Node[] {
  const nodes = [root];
  for (const node of nodes) node.forEachChild((child) => void nodes.push(child));
  return nodes;
}

function isClassHolder(node: ts.Node): boolean {
  const name = ts.isCallExpression(node)
    ? node.expression
    : ts.getNameOfDeclaration(node as ts.Declaration);
  return name !== undefined && CLASS_HOLDER_PATTERN.test(name.getText());
}

/** False for a literal in a condition, such as `variant === 'tab'` or `'value' in content`. */
function isClassLiteral(node: ts.Node): node is ts.LiteralLikeNode {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) return false;
  const operator = ts.isBinaryExpression(node.parent) && node.parent.operatorToken.getText();
  if (operator && !['&&', '??'].includes(operator)) return false;
  return ts.findAncestor(node.parent, isClassHolder) !== undefined;
}

/** Every distinct class that the app's source passes to a component. */
export function listUsedClasses(): string[] {
  const literals = parseSourceFiles().flatMap(listNodes).filter(isClassLiteral);
  return [...new Set(literals.flatMap(({ text }) => text.match(/\S+/g) ?? []))];
}

function listUnstyledImports(file: ts.SourceFile): string[] {
  return file.statements.filter(ts.isImportDeclaration).flatMap((declaration) => {
    const moduleName = (declaration.moduleSpecifier as ts.StringLiteral).text;
    if (/^(\.|@\/)/.test(moduleName)) return [];
    return listNodes(declaration)
      .filter((node) => ts.isImportSpecifier(node) || ts.isImportClause(node))
      .filter((node) => {
        const exportName = (ts.isImportSpecifier(node) && node.propertyName) || node.name;
        return moduleName !== 'react-native' || !STYLED_COMPONENTS.includes(exportName?.text ?? '');
      })
      .flatMap((node) => node.name?.text ?? []);
  });
}

/** Library components that receive a `className`, which only the browser would apply. */
export function listIgnoredClassTargets(): string[] {
  return parseSourceFiles().flatMap((file) => {
    const unstyledNames = listUnstyledImports(file);
    return listNodes(file)
      .filter((node) => ts.isJsxAttribute(node))
      .filter(isClassHolder)
      .map((attribute) => attribute.parent.parent.tagName.getText())
      .filter((tagName) => unstyledNames.some((name) => name === tagName.split('.')[0]))
      .map((tagName) => `${file.fileName}: ${tagName}`);
  });
}
