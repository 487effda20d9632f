import { MAX_JSON_DEPTH } from '../json/jsonError';
import { parseJson } from '../json/parseJson';
import { FENCE, tidyJson } from './tidyJson';

// A brace in prose, as in "{see below}", starts nothing.
const OBJECT_START = /\{[^\S\r\n]*(?:[\r\n/"'“”„‘]|\w+"?:|$)/.source;

const LANDMARK = [
  FENCE,
  `(?:\\[\\s*){0,${MAX_JSON_DEPTH}}${OBJECT_START}`,
  `(?:\\[\\s*){${MAX_JSON_DEPTH + 1}}`,
].join('|');

interface Block {
  start: number;
  json: string;
  fenced: boolean;
}

function blocksIn(text: string): Block[] {
  const blocks: Block[] = [];
  const landmarks = new RegExp(LANDMARK, 'g');
  let fenced = false;
  for (let found; (found = landmarks.exec(text));) {
    if (found[0] === FENCE) {
      fenced = !fenced;
    } else {
      const { json, end } = tidyJson(text, found.index);
      blocks.push({ start: found.index, json, fenced });
      landmarks.lastIndex = end;
    }
  }
  return blocks;
}

function parseBlock({ start, json }: Block, text: string): unknown {
  try {
    return parseJson(json);
  } catch {
    // Fails again, now with the line that the mistake has in the whole text.
    return parseJson(text.slice(0, start).replace(/[^\r\n]+/g, ' ') + json);
  }
}

/** The JSON values in a chat reply. Where some are fenced, the rest is prose. */
export function findJson(text: string): unknown[] {
  const blocks = blocksIn(text);
  const fenced = blocks.filter(block => block.fenced);
  return (fenced.length > 0 ? fenced : blocks).map(block =>
    parseBlock(block, text),
  );
}
