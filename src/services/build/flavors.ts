import { flavorSchema } from './BuildOptions';
import {
  findTermsAfter,
  getBlockBody,
  type GradleNode,
  listAllStatements,
  listTerms,
  parseGradleScript,
  splitStatements,
} from './gradleSyntax';

interface FlavorMention {
  name: string;
  dimension: string | undefined;
}

const CONTAINER_METHODS = ['create', 'register', 'maybeCreate', 'getByName', 'named'];
const DELEGATES = ['creating', 'registering', 'getting'];
const CONDITIONAL_KEYWORDS = ['if', 'else', 'try'];
/** Words that can precede a block inside `productFlavors` without naming a flavor. */
const RESERVED_WORDS = [
  'all',
  'configureEach',
  'whenObjectAdded',
  'each',
  'forEach',
  'finally',
  'run',
  'return',
];
const COLLECTION_WORDS = ['add', 'addAll', 'listOf', 'mutableListOf', 'arrayListOf', 'setOf', 'arrayOf'];

/**
 * Returns the values valid for `--flavor`, from the app's build script followed by the scripts that it
 * applies. Flavors whose names are computed, as in a loop, cannot be found without running Gradle.
 */
export function parseFlavors(gradleScripts: string[]): string[] {
  const statements = gradleScripts.flatMap((script) => listAllStatements(parseGradleScript(script)));
  const dimensions = [...new Set(statements.flatMap(readDimensions))];

  const dimensionByFlavor = new Map<string, string | undefined>();
  for (const { name, dimension } of statements.flatMap(readProductFlavors)) {
    dimensionByFlavor.set(name, dimension ?? dimensionByFlavor.get(name));
  }

  const flavorsByDimension = new Map(dimensions.map((dimension) => [dimension, [] as string[]]));
  for (const [name, ownDimension] of dimensionByFlavor) {
    // With one declared dimension, Gradle puts every flavor in it.
    const dimension = (dimensions.length === 1 ? undefined : ownDimension) ?? dimensions[0] ?? '';
    flavorsByDimension.set(dimension, [...(flavorsByDimension.get(dimension) ?? []), name]);
  }
  return combineFlavors([...flavorsByDimension.values()].filter(({ length }) => length > 0));
}

/** A dimension given as a variable is identified by the variable's name. */
function readDimensions(statement: GradleNode[]): string[] {
  const terms = findTermsAfter(statement, ['flavorDimensions', 'flavorDimensionList', 'setFlavorDimensions']);
  return (terms ?? [])
    .filter(({ kind, text }) => kind === 'string' || !COLLECTION_WORDS.includes(text))
    .map(({ text }) => text);
}

function readProductFlavors(statement: GradleNode[]): FlavorMention[] {
  const terms = findTermsAfter(statement, ['productFlavors']);
  if (!terms) return [];
  const isContainerBlock = terms.length === 0 || (terms.length === 1 && terms[0]?.text === 'apply');
  if (isContainerBlock) return readContainerBlock(getBlockBody(statement));
  // `productFlavors.create("dev")`, or `val dev by productFlavors.creating`.
  return toMentions(findCalledName(statement) ?? findDelegatedName(statement), statement);
}

function readContainerBlock(body: GradleNode[]): FlavorMention[] {
  return splitStatements(body).flatMap((statement) => {
    const [first] = statement;
    if (first?.kind === 'word' && CONDITIONAL_KEYWORDS.includes(first.text)) {
      return readContainerBlock(getBlockBody(statement));
    }
    const name = findCalledName(statement) ?? findDelegatedName(statement) ?? findGroovyName(statement);
    return toMentions(name, statement);
  });
}

/** `create("dev")` */
function findCalledName(statement: GradleNode[]): string | undefined {
  return findTermsAfter(statement, CONTAINER_METHODS)?.find(({ kind }) => kind === 'string')?.text;
}

/** `val dev by creating` */
function findDelegatedName(statement: GradleNode[]): string | undefined {
  return findTermsAfter(statement, DELEGATES) ? findTermsAfter(statement, ['val'])?.[0]?.text : undefined;
}

/** `dev { … }` or `"dev" { … }` */
function findGroovyName(statement: GradleNode[]): string | undefined {
  const [name, ...otherTerms] = listTerms(statement);
  const isOnlyName = otherTerms.length === 0 && statement.every(({ kind }) => kind !== 'symbol');
  return name && isOnlyName && !RESERVED_WORDS.includes(name.text) ? name.text : undefined;
}

function toMentions(name: string | undefined, statement: GradleNode[]): FlavorMention[] {
  if (name === undefined || !flavorSchema.safeParse(name).success) return [];
  const dimensions = listAllStatements(getBlockBody(statement)).flatMap(
    (property) => findTermsAfter(property, ['dimension', 'setDimension'])?.[0]?.text ?? [],
  );
  return [{ name, dimension: dimensions[0] }];
}

/** One flavor from each dimension, joined in camelCase as the Android Gradle Plugin names variants. */
function combineFlavors([firstNames = [], ...otherDimensions]: string[][]): string[] {
  return otherDimensions.reduce(
    (prefixes, names) =>
      prefixes.flatMap((prefix) =>
        names.map((name) => prefix + name.charAt(0).toUpperCase() + name.slice(1)),
      ),
    firstNames,
  );
}
