// Lists are written one item to a line, so that damage to one spares the rest.

export const jsonLinesOf = (items: readonly unknown[]): string[] =>
  items.map(item => JSON.stringify(item));

export const jsonListOf = (lines: readonly string[]): string =>
  `[\n${lines.join(',\n')}\n]`;

/** The objects that are still whole in a damaged list. */
export const intactItemsIn = (list: string): unknown[] =>
  list.split('\n').flatMap(line => {
    try {
      return [JSON.parse(line.replace(/,$/, ''))];
    } catch {
      return [];
    }
  });
