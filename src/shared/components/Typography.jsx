import { clsx } from 'clsx';
import { memo } from 'react';
import { PixelRatio, Text } from 'react-native';
import { markRightToLeftText } from '../i18n/bidi';
import { useLocale } from '../i18n/localeContext';
import { getScriptTraits } from '../i18n/scriptTraits';
import TYPE_SCALE from '../styles/typeScale.json';

const VARIANTS = {
  symbol: { size: 'text-symbol', tallSize: 'text-symbol-tall', weight: 'bold' },
  figure: { size: 'text-figure', tallSize: 'text-figure-tall', weight: 'bold' },
  title: { size: 'text-title', tallSize: 'text-title-tall', weight: 'bold' },
  heading: { size: 'text-heading', tallSize: 'text-heading-tall', weight: 'semibold' },
  body: { size: 'text-body', tallSize: 'text-body-tall', weight: 'regular' },
  detail: { size: 'text-detail', tallSize: 'text-detail-tall', weight: 'medium' },
  caption: { size: 'text-caption', tallSize: 'text-caption-tall', weight: 'medium' },
};

const FONT_CLASSES = {
  regular: { brand: 'font-brand-regular', system: 'font-normal' },
  medium: { brand: 'font-brand-medium', system: 'font-medium' },
  semibold: { brand: 'font-brand-semibold', system: 'font-semibold' },
  bold: { brand: 'font-brand-bold', system: 'font-bold' },
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  'on-accent': 'text-on-accent',
  'on-category': 'text-on-category',
};

const NOTATION_TRAITS = getScriptTraits('en');
const MAX_FONT_SCALE = 2;
const FIXED_SPACE_MAX_FONT_SCALE = 1.2;

// Android applies maxFontSizeMultiplier to the font size but not to the line height.
function createCappedStyle(variant, hasTallGlyphs) {
  const scale = Math.min(PixelRatio.getFontScale(), FIXED_SPACE_MAX_FONT_SCALE);
  const { fontSize, lineHeight, tallLineHeight } = TYPE_SCALE[variant];
  return {
    fontSize: fontSize * scale,
    lineHeight: (hasTallGlyphs ? tallLineHeight : lineHeight) * scale,
  };
}

/**
 * `isNotation` marks symbols, formulas and figures, which look the same in every language.
 * `hasFixedSpace` limits font scaling for text whose container cannot grow, such as a tile.
 */
function Typography({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  tone = 'foreground',
  isCentered = false,
  isNotation = false,
  hasFixedSpace = false,
  className,
  children,
  ...textProps
}) {
  const locale = useLocale();
  const { direction, hasTallGlyphs, usesSystemFont } = isNotation ? NOTATION_TRAITS : locale;
  const isRightToLeftString = direction === 'rtl' && typeof children === 'string';

  return (
    <Text
      className={clsx(
        hasTallGlyphs ? VARIANTS[variant].tallSize : VARIANTS[variant].size,
        usesSystemFont ? FONT_CLASSES[weight].system : FONT_CLASSES[weight].brand,
        TONE_CLASSES[tone],
        // React Native resolves "left" to the start edge of the layout direction.
        isCentered ? 'text-center' : 'native:text-left',
        className,
      )}
      style={{
        writingDirection: direction,
        ...(hasFixedSpace && createCappedStyle(variant, hasTallGlyphs)),
      }}
      allowFontScaling={!hasFixedSpace}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      testID={hasFixedSpace ? 'fixed-space-text' : undefined}
      {...textProps}
    >
      {isRightToLeftString ? markRightToLeftText(children) : children}
    </Text>
  );
}

export default memo(Typography);
