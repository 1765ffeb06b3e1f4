const MAX_KEYWORD_WORD_COUNT = 3;

interface Activity {
  name: string;
  /** Lower case and without separators, so that "taekwondo" also matches "Tae Kwon-Do". */
  keywords: string[];
  itemTexts: string[];
}

/** The first match wins: "Field hockey" precedes "Hockey", and every sport precedes "Camp" and "School". */
const ACTIVITIES: Activity[] = [
  { name: 'Soccer', keywords: ['soccer', 'futbol', 'futsal'], itemTexts: ['Shin guards', 'Soccer ball'] },
  {
    name: 'Baseball',
    keywords: ['baseball', 'tball', 'teeball', 'littleleague'],
    itemTexts: ['Glove', 'Bat', 'Batting helmet', 'Cap'],
  },
  {
    name: 'Softball',
    keywords: ['softball', 'fastpitch'],
    itemTexts: ['Glove', 'Bat', 'Batting helmet', 'Fielding mask'],
  },
  {
    name: 'Basketball',
    keywords: ['basketball', 'bball', 'hoops'],
    itemTexts: ['Basketball', 'Reversible jersey'],
  },
  { name: 'Flag football', keywords: ['flagfootball'], itemTexts: ['Flag belt', 'Mouthguard'] },
  { name: 'Football', keywords: ['football'], itemTexts: ['Helmet', 'Shoulder pads', 'Mouthguard'] },
  { name: 'Field hockey', keywords: ['fieldhockey'], itemTexts: ['Stick', 'Shin guards', 'Mouthguard'] },
  {
    name: 'Hockey',
    keywords: ['hockey', 'icehockey'],
    itemTexts: ['Skates', 'Stick', 'Helmet', 'Pads', 'Gloves', 'Neck guard'],
  },
  {
    name: 'Lacrosse',
    keywords: ['lacrosse', 'lax'],
    itemTexts: ['Stick', 'Helmet or goggles', 'Gloves', 'Mouthguard'],
  },
  { name: 'Volleyball', keywords: ['volleyball', 'vball'], itemTexts: ['Knee pads', 'Volleyball'] },
  {
    name: 'Swimming',
    keywords: ['swimming', 'swim', 'diving', 'waterpolo'],
    itemTexts: ['Swimsuit', 'Goggles', 'Swim cap', 'Towel'],
  },
  { name: 'Tennis', keywords: ['tennis'], itemTexts: ['Racket', 'Tennis balls', 'Hat'] },
  {
    name: 'Track',
    keywords: ['track', 'crosscountry', 'xc', 'running', 'athletics'],
    itemTexts: ['Spikes', 'Warm-ups'],
  },
  {
    name: 'Gymnastics',
    keywords: ['gymnastics', 'gymnastic', 'tumbling'],
    itemTexts: ['Leotard', 'Grips', 'Hair ties'],
  },
  { name: 'Cheer', keywords: ['cheer', 'cheerleading'], itemTexts: ['Pom-poms', 'Hair bow'] },
  {
    name: 'Dance',
    keywords: ['dance', 'dancing', 'ballet', 'hiphop', 'tap'],
    itemTexts: ['Dance shoes', 'Tights', 'Hair ties'],
  },
  { name: 'Wrestling', keywords: ['wrestling'], itemTexts: ['Headgear', 'Mouthguard', 'Towel'] },
  {
    name: 'Martial arts',
    keywords: [
      'martialarts',
      'martialart',
      'karate',
      'taekwondo',
      'tkd',
      'judo',
      'jiujitsu',
      'bjj',
      'kungfu',
    ],
    itemTexts: ['Belt', 'Sparring gear', 'Mouthguard'],
  },
  { name: 'Golf', keywords: ['golf'], itemTexts: ['Clubs', 'Golf balls', 'Tees'] },
  { name: 'Rugby', keywords: ['rugby'], itemTexts: ['Mouthguard', 'Scrum cap'] },
  {
    name: 'Skating',
    keywords: ['skating', 'skate', 'iceskating'],
    itemTexts: ['Skates', 'Skate guards', 'Gloves'],
  },
  {
    name: 'Skiing',
    keywords: ['skiing', 'ski', 'snowboard', 'snowboarding'],
    itemTexts: ['Helmet', 'Ski goggles', 'Gloves', 'Lift pass'],
  },
  {
    name: 'Music',
    keywords: [
      'music',
      'band',
      'orchestra',
      'piano',
      'violin',
      'viola',
      'cello',
      'guitar',
      'flute',
      'clarinet',
      'trumpet',
      'drum',
      'drums',
    ],
    itemTexts: ['Instrument', 'Sheet music', 'Pencil'],
  },
  { name: 'Theater', keywords: ['theater', 'theatre', 'drama'], itemTexts: ['Script', 'Costume', 'Pencil'] },
  { name: 'Art', keywords: ['art', 'arts', 'painting', 'pottery'], itemTexts: ['Smock', 'Sketchbook'] },
  { name: 'Scouts', keywords: ['scouts', 'scout', 'scouting'], itemTexts: ['Handbook', 'Bug spray'] },
  {
    name: 'Daycare',
    keywords: ['daycare', 'childcare', 'preschool', 'prek', 'nursery'],
    itemTexts: ['Change of clothes', 'Diapers and wipes', 'Nap blanket', 'Lunch'],
  },
  { name: 'Camp', keywords: ['camp'], itemTexts: ['Lunch', 'Hat', 'Bug spray', 'Change of clothes'] },
  { name: 'School', keywords: ['school', 'kindergarten'], itemTexts: ['Backpack', 'Lunch', 'Homework'] },
];

/** Returns each run of up to MAX_KEYWORD_WORD_COUNT words, joined, in lower case and without accents. */
function listPhrases(text: string): string[] {
  const words =
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return words.flatMap((_, start) =>
    Array.from({ length: MAX_KEYWORD_WORD_COUNT }, (_, index) =>
      words.slice(start, start + index + 1).join(''),
    ),
  );
}

/** Finds the activity that `text` names in whole words, as in "U10 soccer" or "T-Ball". */
export function findActivity(text: string): Activity | undefined {
  const phrases = new Set(listPhrases(text));
  return ACTIVITIES.find(({ keywords }) => keywords.some((keyword) => phrases.has(keyword)));
}
