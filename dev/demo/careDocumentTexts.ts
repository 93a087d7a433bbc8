// Every person and detail is made up.

const MARGARET_ABOUT = `About Peggy
A retired head teacher who likes Radio 4 and strong tea. Speak on her right side.

Mornings
Offer a strip wash at the basin. She does her own face and hands. Lay out two outfits and let her choose.`;

const MARGARET_EATING = `Eating and drinking
Soft foods, cut small. Leave a full jug within reach before you go.`;

const LEAVING_CHECKS = `Before you leave
- Check that the pendant alarm is worn
- Put the phone and a drink within reach
- Lock the door behind you`;

/** Oldest first. */
export const MARGARET_CARE_PLANS = [
  [MARGARET_ABOUT, 'Moving about\nUses a stick outdoors.'],
  [MARGARET_ABOUT, 'Moving about\nUses a stick outdoors.', MARGARET_EATING],
  [MARGARET_ABOUT, 'Moving about\nUses a stick indoors and out.', MARGARET_EATING, LEAVING_CHECKS],
  [
    MARGARET_ABOUT,
    'Moving about\nUses a frame indoors. Stand on her left on the stairs, and never hurry her.',
    MARGARET_EATING,
    LEAVING_CHECKS,
  ],
].map((sections) => sections.join('\n\n'));

export function buildGeneralCarePlan(firstName: string): string {
  return `About ${firstName}
${firstName} has lived here for many years and likes to keep to a routine. Say who you are as you come in.

Personal care
Ask before you help, and leave time for ${firstName} to do as much as possible.

Eating and drinking
Breakfast: porridge or toast, with tea.
Lunch: a hot meal from the freezer. Offer a choice of two.

${LEAVING_CHECKS}`;
}

export const HOME_SAFETY_ASSESSMENT = {
  title: 'Home safety',
  body: `Findings
Smoke alarms: hall and landing, both tested.
Stopcock: under the kitchen sink.
Fuse box: in the cupboard by the front door.

Actions
- Keep the hall clear
- Report loose rugs or trailing cables`,
};

export const MARGARET_ASSESSMENTS = [
  {
    ageDays: 2,
    title: 'Falls risk',
    body: `Result
High risk. Two falls in the last year, both on the way to the bathroom at night.

What raises the risk
- Arthritis in the left hip
- Dizzy for a moment after standing

What to do
1. Let her sit on the edge of the bed for a minute before she stands.
2. Keep the frame within reach.
3. Leave the landing light on after the evening visit.`,
  },
  {
    ageDays: 34,
    title: 'Nutrition and hydration',
    body: `Result
Medium risk. Her appetite is small, and she forgets to drink.

What to do
- Weigh her once a week
- Log every drink`,
  },
  {
    ageDays: 180,
    archived: true,
    title: 'Falls risk',
    body: 'Result\nMedium risk. One fall in the last year. Steady with a stick.',
  },
];
