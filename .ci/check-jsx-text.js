// Fails if a string or number can render outside <Text>. A browser accepts that, but React Native does not.
// ESLint's rules see only literals, so this uses types, which also finds `{name && <View />}`.
const path = require('node:path');
const ts = require('typescript');

const root = path.dirname(__dirname);

function createProgram() {
  const configPath = path.join(root, 'tsconfig.json');
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    root,
  );
  return ts.createProgram(fileNames, options);
}

const program = createProgram();
const checker = program.getTypeChecker();

const getUnionMembers = type => (type.isUnion() ? type.types : [type]);

const isStringOrNumber = type =>
  ['string', 'number'].includes(
    checker.typeToString(checker.getBaseTypeOfLiteralType(type)),
  );

/** False for `ReactNode`, whose value is checked where it is passed in. */
function isTextType(type) {
  if (checker.isArrayType(type)) {
    return checker.getTypeArguments(type).some(isTextType);
  }
  const members = getUnionMembers(type);
  const isReactNode = members.some(({ symbol }) => symbol?.name === 'Iterable');
  return !isReactNode && members.some(isStringOrNumber);
}

/** True for `count && <Button />`, which evaluates to 0 if `count` is 0. */
function isLeakedCondition(node) {
  return (
    ts.isBinaryExpression(node) &&
    node.operatorToken.kind === ts.SyntaxKind.AmpersandAmpersandToken &&
    checker.getTypeAtLocation(node.right).symbol?.name === 'Element' &&
    getUnionMembers(checker.getTypeAtLocation(node)).some(isStringOrNumber)
  );
}

function canRenderText(child) {
  if (ts.isJsxText(child)) {
    return !child.containsOnlyTriviaWhiteSpaces;
  }
  return (
    ts.isJsxExpression(child) &&
    child.expression !== undefined &&
    isTextType(checker.getTypeAtLocation(child.expression))
  );
}

/** True for <Text>, and for a component that declares its children as text. */
function acceptsText(element) {
  const { tagName, attributes } = element.openingElement;
  const children = checker
    .getContextualType(attributes)
    ?.getProperty('children');
  return (
    tagName.getText().endsWith('Text') ||
    (children !== undefined && isTextType(checker.getTypeOfSymbol(children)))
  );
}

function isUnwrappedText(node) {
  const isChild = ts.isJsxElement(node.parent) || ts.isJsxFragment(node.parent);
  if (!isChild || !canRenderText(node)) {
    return false;
  }
  const element = ts.findAncestor(node, ts.isJsxElement);
  return !element || !acceptsText(element);
}

function findViolations(sourceFile) {
  const violations = [];
  function visitNode(node) {
    if (isUnwrappedText(node) || isLeakedCondition(node)) {
      violations.push(node);
    } else {
      ts.forEachChild(node, visitNode);
    }
  }
  ts.forEachChild(sourceFile, visitNode);
  return violations;
}

function formatLocation(node) {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(root, sourceFile.fileName)}:${line + 1}`;
}

const locations = program
  .getRootFileNames()
  .filter(fileName => fileName.endsWith('.tsx'))
  .flatMap(fileName => findViolations(program.getSourceFile(fileName)))
  .map(formatLocation);

for (const location of locations) {
  console.error(`${location}: a string or number can render outside <Text>`);
}
process.exitCode = locations.length > 0 ? 1 : 0;
