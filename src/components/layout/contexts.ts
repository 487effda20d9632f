import type { Layout } from '../../domain/layout/layout';
import type { Pane } from '../../domain/layout/pane';
import { requiredContext } from '../../services/requiredContext';

export const [LayoutContext, useLayout] = requiredContext<Layout>('Layout');

/** The room that this screen, or this part of it, has. */
export const [PaneContext, usePane] = requiredContext<Pane>('Pane');
