import type { Form } from '../../../components/forms/useDraft';
import type { WearValues } from '../../../domain/forms/values';

export type WearFields = Pick<Form<WearValues>, 'values' | 'errors' | 'change'>;
