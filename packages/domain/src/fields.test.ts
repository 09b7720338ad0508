import { describe, expect, it } from 'vitest';

import { codeField, emailField, handicapField, nameField } from './fields.ts';

describe('emailField', () => {
  it('trims and lowercases an address', () => {
    expect(emailField.parse(' Alex@Example.com ')).toBe('alex@example.com');
  });

  it('rejects an address without a domain', () => {
    expect(emailField.safeParse('alex').success).toBe(false);
  });
});

describe('codeField', () => {
  it('accepts any case and spaces', () => {
    expect(codeField.parse(' k7m 2qd')).toBe('K7M2QD');
  });
});

describe('nameField', () => {
  it('rejects a line break', () => {
    expect(nameField.safeParse('Alex\nBcc: other').success).toBe(false);
  });
});

describe('handicapField', () => {
  it.each([0, 54])('accepts %d', (handicap) => {
    expect(handicapField.parse(handicap)).toBe(handicap);
  });

  it.each([-0.1, 54.1])('rejects %d', (handicap) => {
    expect(handicapField.safeParse(handicap).success).toBe(false);
  });
});

it.each(['\u200B', '\u3164', '\u2800 \u2060', 'Al \u202Eeno', 'Al \u2067One'])(
  'rejects the invisible or reordering name %j',
  (name) => {
    expect(nameField.safeParse(name).success).toBe(false);
  },
);

it.each(['李', 'علي', 'مهر\u200Cناز', 'Zoë'])('accepts the name %s', (name) => {
  expect(nameField.safeParse(name).success).toBe(true);
});
