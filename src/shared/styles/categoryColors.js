/** Fill colors by element category, in display order. Both themes use the same values. */
export const CATEGORY_COLORS = {
  'alkali-metal': '#FF8F7A',
  'alkaline-earth-metal': '#FFB45E',
  'transition-metal': '#FFD84D',
  'post-transition-metal': '#9FB8D4',
  metalloid: '#B5DE62',
  nonmetal: '#5FD6A0',
  halogen: '#5CD3E6',
  'noble-gas': '#8FB0FF',
  lanthanide: '#C6A2FF',
  actinide: '#FF9CCB',
};
