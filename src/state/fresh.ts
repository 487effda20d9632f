import { v4 } from 'uuid';
import { toStamp, type Stamp } from '../domain/time/stamp';

// Reducers and rules stay pure: ids and the time reach them in a payload.

export const newId = (): string => v4();

export const now = (): Stamp => toStamp(new Date());
