export interface SampleReview {
  stars: number;
  text: string;
}

/** Invented customers, by business. */
export const REVIEWER_NAMES_BY_BUSINESS = {
  'Alder & Finch Architects': [
    'Priya Raman',
    'Tom Okafor',
    'Helen Marsh',
    'Diego Salas',
    'Grace Lindqvist',
    'Omar Haddad',
  ],
  'Brookside Academy': ['Dana Whitfield', 'Marcus Bell', 'Yuki Tanabe', 'Rosa Ibarra', 'Colin Pruitt', 'Amara Nwosu'],
  'Cedar Point Clinic': ['Lena Hoffman', 'Sam Patel', 'Joanne Kimura', 'Victor Reyes', 'Nadia Farouk', 'Will Stanton'],
  'Dunmore Logistics': ['Carla Mendes', 'Ben Adeyemi', 'Ingrid Olsen', 'Ray Castillo', 'Mei Zhou', 'Pete Gallagher'],
};

/** Invented reviews that suit any product. */
export const GENERAL_REVIEWS: SampleReview[] = [
  { stars: 5, text: 'Exactly as described, and it arrived a day before the estimate. We will order this again.' },
  {
    stars: 5,
    text: 'We compared three suppliers before switching. Same quality as what we had, at a clearly better price.',
  },
  { stars: 5, text: 'Well packed, and the delivery matched the order line for line, so receiving took a minute.' },
  { stars: 5, text: 'Six months in and no complaints from anyone on the team, which is rare here.' },
  { stars: 4, text: 'Does the job well. One star off for the amount of packaging we had to recycle.' },
  { stars: 4, text: 'Good value. Check the size in the description first, as the pictures gave me a different idea.' },
  { stars: 3, text: 'The product is fine, but the outer box came crushed at one corner. Nothing inside was damaged.' },
  { stars: 2, text: 'Usable, but not as good as the brand we bought before. We will probably switch back.' },
];

/** Invented reviews of the demo catalog's best sellers, by SKU. The first of each gets photos. */
export const PRODUCT_REVIEWS: Record<string, SampleReview[]> = {
  'PAP-101': [
    {
      stars: 5,
      text: 'We print about 6,000 pages a month, mostly double-sided, and have not had a jam since we switched. Ordering 50 reams at a time gets the volume price.',
    },
    { stars: 4, text: 'Bright enough for client handouts. Heavy color charts show through a little on the back.' },
  ],
  'OFF-101': [
    { stars: 5, text: 'They dry fast enough that our left-handed staff stopped bringing their own pens.' },
    { stars: 4, text: 'Smooth and comfortable. I wish there were more black ones, since green never gets used.' },
  ],
  'OFF-102': [{ stars: 5, text: 'They stayed on a glass wall through a two-week planning sprint and left no marks.' }],
  'OFF-103': [{ stars: 5, text: 'Readable from the back row, and they wipe off cleanly even after a long weekend.' }],
  'OFF-105': [
    {
      stars: 5,
      text: 'Goes through 20 sheets without effort. The color makes it easy to find when it wanders off the front desk.',
    },
    { stars: 3, text: 'Solid, but 25 sheets is optimistic with heavier paper.' },
  ],
  'ELE-102': [
    {
      stars: 4,
      text: 'Our printer recognized all three at once and the colors match the originals. Yellow ran out first.',
    },
  ],
  'ELE-104': [{ stars: 5, text: 'Used in mice, remotes and door sensors. The expiry date on ours is years away.' }],
  'FUR-101': [
    {
      stars: 5,
      text: 'We bought eight for the studio. Each took 15 minutes to assemble, and the arms drop low enough to slide under our desks.',
    },
    { stars: 4, text: 'Good support over a full day. The seat is firm for the first week.' },
  ],
  'CLN-101': [
    { stars: 5, text: 'The lid seals properly, so the last wipe is as wet as the first. The lemon scent is mild.' },
  ],
  'BRK-101': [
    {
      stars: 5,
      text: 'Won our blind office tasting against two pricier beans. A bag lasts twelve of us about a week.',
    },
  ],
  'BRK-102': [{ stars: 4, text: 'Real lime taste and no sweetener. It is the first thing to vanish from the fridge.' }],
  'SAF-101': [{ stars: 5, text: 'True to size, with good grip when wet. Two torn gloves in ten boxes.' }],
  'TLS-101': [
    { stars: 5, text: 'Put up all the shelving in our stockroom on one charge. Light enough for overhead work.' },
  ],
  'CLS-101': [
    { stars: 5, text: 'They really do wash out of tables and sleeves. I order a box per student each August.' },
  ],
  'PAK-106': [
    { stars: 4, text: 'Holds well in a cold warehouse and does not split on the dispenser. A bit loud to unroll.' },
  ],
};
