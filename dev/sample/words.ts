export const list = (text: string): string[] => (text ? text.split(', ') : []);

export const SCENES = list('Work, Home, Date, Outdoors, Travel, Party');

export const WEAR_NOTES = [
  'Gone by lunch, lovely until then.',
  'Asked about twice.',
  'Still on my scarf the next morning.',
  'One spray too many for the lift.',
  'Better in the rain.',
  'Sweeter than I remembered.',
  'The drydown is the whole point.',
  'Right for a slow day.',
  'Lasted through dinner.',
];
