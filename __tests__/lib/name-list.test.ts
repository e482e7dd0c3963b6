import { addTypedNames, toggleName } from '@/lib/name-list';

describe('toggleName', () => {
  it('inserts a name at its position in the sort order', () => {
    expect(toggleName(['S', 'XL'], 'M', ['S', 'M', 'L', 'XL'])).toEqual(['S', 'M', 'XL']);
  });

  it('appends without a sort order', () => {
    expect(toggleName(['White'], 'Navy')).toEqual(['White', 'Navy']);
  });

  it('removes a listed name', () => {
    expect(toggleName(['S', 'M'], 'S')).toEqual(['M']);
  });
});

describe('addTypedNames', () => {
  it('keeps sizes as typed and in order, with either comma', () => {
    expect(addTypedNames([], '00, 0，3-4、均码,', [])).toEqual(['00', '0', '3-4', '均码']);
  });

  it('ignores a name that differs only in case', () => {
    expect(addTypedNames(['XL'], 'xl', [])).toEqual(['XL']);
  });

  it('stores the base-data name of a translated label', () => {
    expect(addTypedNames([], '藏青', [{ name: 'Navy', label: '藏青' }])).toEqual(['Navy']);
  });
});
