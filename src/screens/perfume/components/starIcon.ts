import type { IconName } from '../../../components/ui/Icon';

export const STARS = [1, 2, 3, 4, 5];

export const starIcon = (star: number, rating = 0): IconName =>
  rating >= star
    ? 'star'
    : rating > star - 1
      ? 'star-half-full'
      : 'star-outline';
