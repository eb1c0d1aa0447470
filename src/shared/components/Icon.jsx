import { memo } from 'react';
import { useLocale } from '../i18n/localeContext';
import { usePalette } from '../styles/usePalette';

const STYLE = { flexShrink: 0 };
const MIRRORED_STYLE = { ...STYLE, transform: [{ scaleX: -1 }] };

/** `source` is an imported SVG file. `isDirectional` mirrors it in right-to-left languages. */
function Icon({ source: Source, size = 20, tone = 'foreground', isDirectional = false }) {
  const palette = usePalette();
  const { direction } = useLocale();

  return (
    <Source
      width={size}
      height={size}
      color={palette[tone]}
      style={isDirectional && direction === 'rtl' ? MIRRORED_STYLE : STYLE}
    />
  );
}

export default memo(Icon);
