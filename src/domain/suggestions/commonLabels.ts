const list = (labels: string): string[] => labels.split(/,\s+/);

export const COMMON_NOTES = {
  topNotes:
    list(`Bergamot, Lemon, Pink pepper, Mandarin, Grapefruit, Neroli, Lavender,
    Cardamom, Blackcurrant, Aldehydes, Apple, Basil, Bitter orange, Coriander,
    Fig leaf, Galbanum, Ginger, Juniper, Lime, Lychee, Mint, Orange, Peach,
    Pear, Petitgrain, Pineapple, Raspberry, Rhubarb, Rosemary, Saffron,
    Sea salt, Yuzu`),
  middleNotes:
    list(`Jasmine, Rose, Iris, Orange blossom, Violet, Geranium, Tuberose,
    Almond, Black pepper, Black tea, Carnation, Cinnamon, Clary sage, Clove,
    Coconut, Coffee, Cypress, Fig, Freesia, Gardenia, Green tea, Heliotrope,
    Honey, Lily of the valley, Magnolia, Mimosa, Nutmeg, Osmanthus, Peony,
    Plum, Ylang-ylang`),
  baseNotes: list(`Musk, Vanilla, Cedar, Sandalwood, Amber, Patchouli, Vetiver,
    Ambergris, Ambrette, Benzoin, Birch tar, Cacao, Caramel, Cashmere wood,
    Guaiac wood, Incense, Labdanum, Leather, Myrrh, Oakmoss, Oud, Praline, Rum,
    Styrax, Suede, Tobacco, Tonka bean`),
};

export const COMMON_SCENT_TYPES =
  list(`Floral, Woody, Citrus, Amber, Fresh, Green, Spicy, Gourmand,
  Aquatic, Aromatic, Chypre, Fougère, Fruity, Leather, Musky, Powdery, Smoky,
  Sweet`);

export const COMMON_SCENES = list(
  'Work, Home, Date, Travel, Party, Outdoors, Formal, Sport, Bedtime',
);
