import type { EngineDefinition } from '@/engine/protocol';
import { translateInput } from '@/engine/syntax/foreign/translate';
import { collectReferencedNames, type DefinitionBody, findUndefinedName } from '@/engine/syntax/references';

/** Returns the definitions that `source` names directly. */
export function findDependencies<Item extends EngineDefinition>(
  source: DefinitionBody,
  definitions: readonly Item[],
): Item[] {
  const referencedNames = new Set(collectReferencedNames(source, definitions));
  return definitions.filter(({ name }) => referencedNames.has(name));
}

/** Returns the definitions that `input` uses, directly or through other definitions. */
export function collectUsedDefinitions(input: string, definitions: readonly EngineDefinition[]): EngineDefinition[] {
  const roots = findDependencies({ body: translateInput(input, definitions) ?? input }, definitions);
  return [...findShortestPaths(roots, (definition) => findDependencies(definition, definitions)).keys()];
}

/** Returns the definitions that use `target`, directly or through other definitions. */
export function collectDependants<Item extends EngineDefinition>(target: Item, definitions: readonly Item[]): Item[] {
  const findDirectDependants = createDependantLookup(definitions);
  return [...findShortestPaths(findDirectDependants(target), findDirectDependants).keys()];
}

/** Maps each definition that cannot be evaluated to the undefined name that it uses, directly or indirectly. */
export function mapUndefinedNames<Item extends EngineDefinition>(definitions: readonly Item[]): Map<Item, string> {
  const undefinedNames = new Map<Item, string>();
  for (const definition of definitions) {
    const undefinedName = findUndefinedName(definition, definitions);
    if (undefinedName !== null) undefinedNames.set(definition, undefinedName);
  }
  const findDirectDependants = createDependantLookup(definitions);
  // A Map iterator also visits the entries that are added during the iteration.
  for (const [definition, undefinedName] of undefinedNames) {
    for (const dependant of findDirectDependants(definition)) {
      if (!undefinedNames.has(dependant)) undefinedNames.set(dependant, undefinedName);
    }
  }
  return undefinedNames;
}

/** Returns the names on the shortest cycle through `start`, which is both the first and the last of them, or null. */
export function findCycle(start: EngineDefinition, otherDefinitions: readonly EngineDefinition[]): string[] | null {
  const definitions = [start, ...otherDefinitions];
  const findNeighbors = (definition: EngineDefinition) => findDependencies(definition, definitions);
  const path = findShortestPaths(findNeighbors(start), findNeighbors).get(start);
  return path === undefined ? null : [start, ...path].map(({ name }) => name);
}

/** Parses each definition once, and returns a function that lists the direct dependants of a definition. */
function createDependantLookup<Item extends EngineDefinition>(definitions: readonly Item[]) {
  const referencedNames = definitions.map((definition) => new Set(collectReferencedNames(definition, definitions)));
  return ({ name }: Item) => definitions.filter((_, index) => referencedNames[index].has(name));
}

/** Breadth-first search. Maps each node that is reachable from `roots` to its path, which starts at a root. */
function findShortestPaths<Node>(roots: readonly Node[], findNeighbors: (node: Node) => Node[]): Map<Node, Node[]> {
  const paths = new Map(roots.map((root) => [root, [root]]));
  for (const [node, path] of paths) {
    for (const neighbor of findNeighbors(node)) {
      if (!paths.has(neighbor)) paths.set(neighbor, [...path, neighbor]);
    }
  }
  return paths;
}
