import { z } from 'zod';
import { labelKey } from '../text/labels';
import { id, label } from './fields';

const TAG_KINDS = ['scentType', 'scene', 'note'] as const;

export const tagSchema = z.object({ id, kind: z.enum(TAG_KINDS), label });

export type Tag = z.infer<typeof tagSchema>;
export type TagKind = (typeof TAG_KINDS)[number];

/** No two tags in a journal share this key. */
export const tagKey = (tag: Pick<Tag, 'kind' | 'label'>): string =>
  `${tag.kind}:${labelKey(tag.label)}`;
