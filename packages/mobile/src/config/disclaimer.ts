// The safety notice.

/** Raise it with any change below, and every user sees the notice again. */
export const DISCLAIMER_VERSION = 1;

export const DISCLAIMER_TEXT =
  'Gapwise is an assistance aid only. It is not a certified collision-avoidance, emergency-braking or automotive safety system, and it must not be the only basis for safety-critical judgment.';

export const SAFETY_RULES = [
  {
    icon: 'phone',
    title: 'Do not handle the phone while driving',
    detail: 'Mount it and start the drive while you are parked.',
  },
  {
    icon: 'eye',
    title: 'Keep your eyes on the road',
    detail:
      'Gapwise can miss road users, above all in rain or darkness. It needs a clear view ahead.',
  },
  {
    icon: 'book',
    title: 'Check your local rules',
    detail: 'Some places forbid learners any phone use, even in a holder.',
  },
] as const;
