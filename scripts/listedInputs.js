// An ESLint rule. A live query runs again only for its keys, its inputs and what it read, so a value that it takes from
// its component without listing it would leave an old answer on the screen. `react-hooks/exhaustive-deps` cannot check
// this, because it knows of one list and `useRecords` has two.

/** `useRecords` watches whatever these hooks return. */
const ALWAYS_WATCHED = ["useClinic", "useLanguage", "useWords", "useTexts"];

/** `horse.id` and `horse?.id` both give "horse.id". Anything that is not a plain path gives undefined. */
function pathOf(node) {
  if (node?.type === "Identifier") return node.name;
  if (node?.type === "ChainExpression" || node?.type === "TSNonNullExpression") return pathOf(node.expression);
  const object = node?.type === "MemberExpression" && !node.computed ? pathOf(node.object) : undefined;
  return object && `${object}.${node.property.name}`;
}

/** `JSON.stringify(values)` and `...Object.values(values)` both list the whole of `values`. */
function listedBy(node) {
  if (node.type === "ArrayExpression") return node.elements.flatMap(listedBy);
  if (node.type === "SpreadElement") return listedBy(node.argument);
  const isWhole = ["JSON.stringify", "Object.values"].includes(pathOf(node.callee));
  return pathOf(isWhole ? node.arguments[0] : node) ?? [];
}

function longestPathFrom(node) {
  const { parent } = node;
  return pathOf(parent) ? longestPathFrom(parent) : pathOf(node);
}

export const listedInputs = {
  meta: {
    type: "problem",
    messages: { unlisted: "This query uses `{{path}}`, so list it in its keys or its inputs." },
    schema: [],
  },
  create(context) {
    const contains = ({ range }, inner) => range[0] <= inner.range[0] && inner.range[1] <= range[1];
    const referencesIn = (scope) => [...scope.references, ...scope.childScopes.flatMap(referencesIn)];

    /** The references inside `node` to props, state and other values that differ between renders. */
    const changingValuesIn = (node) =>
      referencesIn(context.sourceCode.getScope(node.parent)).filter(
        ({ identifier, resolved, isValueReference }) =>
          isValueReference !== false &&
          contains(node, identifier) &&
          resolved?.defs.length > 0 &&
          resolved.scope.variableScope.type === "function" &&
          !contains(node, resolved.defs[0].name),
      );

    /** A constant is safe if it is listed, or if it is worked out only from listed values without calling a hook. */
    function isCovered({ identifier, resolved }, listed) {
      const path = `${longestPathFrom(identifier)}.`;
      // A ref is read when the query runs, and changing one draws nothing.
      if (path.includes(".current.")) return true;
      if (listed.some((each) => path.startsWith(`${each}.`))) return true;
      const [{ node, parent }] = resolved.defs;
      if (parent?.kind !== "const" || !node.init) return false;
      const hooks = context.sourceCode.getText(node.init).match(/\buse[A-Z]\w*(?=[(<])/g) ?? [];
      if (hooks.some((hook) => !ALWAYS_WATCHED.includes(hook))) return false;
      return changingValuesIn(node).every((reference) => isCovered(reference, listed));
    }

    function check(load, lists) {
      const listed = lists.flatMap((list) => (list ? listedBy(list) : []));
      for (const { identifier: node } of changingValuesIn(load).filter((each) => !isCovered(each, listed)))
        context.report({ node, messageId: "unlisted", data: { path: longestPathFrom(node) } });
    }

    return {
      "CallExpression[callee.name='useRecords']": ({ arguments: [load, ...lists] }) => check(load, lists),
      "JSXOpeningElement[name.name='WithRecord']"({ attributes }) {
        const prop = (name) => attributes.find((each) => each.name?.name === name)?.value.expression;
        check(prop("query"), [prop("id"), prop("keys")]);
      },
    };
  },
};
