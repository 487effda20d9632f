import { ATELIER_NOVE } from './houses/atelierNove';
import { CALANQUE } from './houses/calanque';
import { KIRI } from './houses/kiri';
import { MAISON_OREE } from './houses/maisonOree';
import { TARN } from './houses/tarn';
import { VESPER } from './houses/vesper';

export const SAMPLE_SHELF = [
  ...MAISON_OREE,
  ...CALANQUE,
  ...ATELIER_NOVE,
  ...VESPER,
  ...KIRI,
  ...TARN,
];
