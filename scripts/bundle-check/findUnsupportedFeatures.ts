import ts from 'typescript';

const UNSUPPORTED_MEMBERS =
  /\b(Intl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)|crypto\.randomUUID|toSorted)$/;

/** Returns the JavaScript features in `source` that Hermes lacks. Comments and strings do not count. */
export function findUnsupportedFeatures(source: string): string[] {
  const features = new Set<string>();

  function visitNode(node: ts.Node): void {
    const feature = getUnsupportedFeature(node);
    if (feature) features.add(feature);
    ts.forEachChild(node, visitNode);
  }

  // TypeScript's parser recovers from syntax errors, so it also reads React Native's Flow files.
  visitNode(ts.createSourceFile('module.tsx', source, ts.ScriptTarget.Latest));
  return [...features];
}

function getUnsupportedFeature(node: ts.Node): string | undefined {
  if (ts.isPropertyAccessExpression(node)) {
    return UNSUPPORTED_MEMBERS.exec(`${getName(node.expression)}.${node.name.text}`)?.[0];
  }
  return getRegExpFlags(node).includes('v') ? 'RegExp flag v' : undefined;
}

function getName(node: ts.Node): string {
  if (ts.isPropertyAccessExpression(node)) return node.name.text;
  return ts.isIdentifier(node) ? node.text : '';
}

function getRegExpFlags(node: ts.Node): string {
  if (ts.isRegularExpressionLiteral(node)) return node.text.slice(node.text.lastIndexOf('/'));
  if (!ts.isCallOrNewExpression(node) || getName(node.expression) !== 'RegExp') return '';
  const flags = node.arguments?.at(1);
  return flags && ts.isStringLiteralLike(flags) ? flags.text : '';
}
