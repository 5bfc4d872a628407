/** Font Awesome 5 Solid, the app's icon font. */
const GLYPHS = {
  check: '\uf00c',
  'chevron-left': '\uf053',
  'chevron-right': '\uf054',
  'exchange-alt': '\uf362',
  'exclamation-triangle': '\uf071',
  'external-link-alt': '\uf35d',
  flag: '\uf024',
  history: '\uf1da',
  'id-card': '\uf2c2',
  redo: '\uf01e',
  'search-minus': '\uf010',
  'search-plus': '\uf00e',
  users: '\uf0c0',
};

const Icon = ({name}: {name: keyof typeof GLYPHS}) => (
  <span className="icon" data-glyph={GLYPHS[name]} aria-hidden />
);

export default Icon;
