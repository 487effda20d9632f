import type { FormErrors } from '../../domain/forms/values';
import type { AppThunk } from '../store';

/** Gives the form's errors, or nothing once it is saved. */
export type SaveThunk<Values> = AppThunk<FormErrors<Values> | undefined>;
