import { clsx } from 'clsx';
import RotateCcw from 'lucide-static/icons/rotate-ccw.svg';
import { memo } from 'react';
import { View } from 'react-native';
import ElementTile from '../../../shared/components/ElementTile';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';
import { CATEGORY_COLORS } from '../../../shared/styles/categoryColors';
import { createTileStyle } from '../../../shared/styles/layout';

const SURFACES = {
  started: 'border-[3px] bg-surface',
  today: 'border-2 border-accent',
  revived: 'bg-accent-subtle',
  missed: 'border border-dashed border-border-strong',
  blank: 'bg-surface-muted opacity-60',
};

function DayGlyph({ status, element, size }) {
  if (status === 'completed') return <ElementTile element={element} size={size} />;

  const borderStyle = status === 'started' && { borderColor: CATEGORY_COLORS[element.category] };
  return (
    <View
      className={clsx('items-center justify-center', SURFACES[status])}
      style={{ ...createTileStyle(size), ...borderStyle }}
    >
      {status === 'revived' && <Icon source={RotateCcw} size={16} tone="accent" />}
      {(status === 'started' || status === 'today') && (
        <Typography
          variant="detail"
          weight="bold"
          tone={status === 'today' ? 'accent' : 'foreground'}
          isNotation
          hasFixedSpace
        >
          {element.symbol}
        </Typography>
      )}
    </View>
  );
}

export default memo(DayGlyph);
