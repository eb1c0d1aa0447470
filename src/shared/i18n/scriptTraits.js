const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he', 'ur'];

// Their glyphs stack above and below the line.
const TALL_SCRIPT_LANGUAGES = 'ar bn fa gu hi km kn lo ml mr my ne or pa si ta te th ur'.split(' ');

// Pretendard Std covers the Latin, Greek and Cyrillic scripts only.
const SYSTEM_FONT_LANGUAGES = [
  ...TALL_SCRIPT_LANGUAGES,
  ...'am he hy ja ka ko zh-Hans zh-Hant'.split(' '),
];

export function getScriptTraits(language) {
  return {
    direction: RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr',
    hasTallGlyphs: TALL_SCRIPT_LANGUAGES.includes(language),
    usesSystemFont: SYSTEM_FONT_LANGUAGES.includes(language),
  };
}
