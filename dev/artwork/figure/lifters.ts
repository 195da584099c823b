import { FEMALE_PHYSIQUE, MALE_PHYSIQUE, type Physique } from './anatomy';
import type { Color } from '../graphics/color';

export type Lifter = {
  physique: Physique;
  skin: Color;
  hair: Color;
  hairStyle: 'quiff' | 'curls' | 'bun' | 'ponytail';
  hasBeard?: boolean;
  top: Color;
  topStyle: 'tank' | 'tee' | 'crop';
  bottom: Color;
  bottomStyle: 'shorts' | 'leggings';
  shoes: Color;
  belt?: Color;
  kneeSleeves?: Color;
};

const MAN = {
  physique: MALE_PHYSIQUE,
  hair: 0x241a1c,
  hairStyle: 'quiff',
  topStyle: 'tank',
  bottomStyle: 'shorts',
  shoes: 0xb9c2d4,
} as const;
const WOMAN = {
  ...MAN,
  physique: FEMALE_PHYSIQUE,
  hairStyle: 'ponytail',
  topStyle: 'crop',
  bottomStyle: 'leggings',
} as const;
const SQUATTER = { ...MAN, skin: 0xe3a173, hair: 0x3a241c, hasBeard: true };

export const LIFTERS = {
  heavySquat: {
    ...SQUATTER,
    top: 0xf7f4ee,
    bottom: 0x262c42,
    belt: 0x8a4524,
    shoes: 0xe5383b,
    kneeSleeves: 0xe5383b,
  },
  lightSquat: { ...SQUATTER, top: 0x2f9bf4, topStyle: 'tee', bottom: 0x343b4d, shoes: 0x3d475e },
  deadlift: {
    ...WOMAN,
    skin: 0xa9653f,
    hairStyle: 'bun',
    top: 0x2fe0cb,
    bottom: 0x1b6a80,
    shoes: 0x2fe0cb,
  },
  benchPress: {
    ...WOMAN,
    skin: 0xf2b793,
    hair: 0x9c4020,
    hairStyle: 'bun',
    top: 0xffd23f,
    bottom: 0x1fa9b8,
    shoes: 0xff6f91,
  },
  overheadPress: {
    ...MAN,
    skin: 0x94573a,
    hairStyle: 'curls',
    hasBeard: true,
    top: 0xffc22e,
    bottom: 0x303748,
    shoes: 0xf07830,
  },
  clean: {
    ...MAN,
    skin: 0xe8b184,
    top: 0x20283c,
    topStyle: 'tee',
    bottom: 0xeceef3,
    shoes: 0x2478ee,
    kneeSleeves: 0x23252e,
  },
  snatch: {
    ...WOMAN,
    skin: 0xdc9a6c,
    top: 0xff5a4f,
    topStyle: 'tank',
    bottom: 0xff5a4f,
    shoes: 0x30364a,
    bottomStyle: 'shorts',
    belt: 0x20232e,
    kneeSleeves: 0x20232e,
  },
  cleanAndJerk: {
    ...MAN,
    skin: 0xb87549,
    hairStyle: 'curls',
    top: 0x2b7bf3,
    bottom: 0x2b7bf3,
    shoes: 0xffc629,
    belt: 0xf2f2f2,
    kneeSleeves: 0x1d2029,
  },
  pullUp: {
    ...WOMAN,
    skin: 0xf3bd9b,
    hair: 0xe6b457,
    top: 0xfafafa,
    bottom: 0x2a2a5c,
    shoes: 0x4fd8e8,
  },
  row: { ...MAN, skin: 0xf0b28e, hair: 0xa24e24, hasBeard: true, top: 0xd93a40, bottom: 0x252b3a },
} satisfies Record<string, Lifter>;
