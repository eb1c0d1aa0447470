import { memo } from 'react';
import { View } from 'react-native';
import { CATEGORY_COLORS } from '../styles/categoryColors';
import { createTileStyle } from '../styles/layout';
import Typography from './Typography';

function ElementTile({ element, size = 36, variant = 'detail' }) {
  return (
    <View
      className="items-center justify-center"
      style={{ ...createTileStyle(size), backgroundColor: CATEGORY_COLORS[element.category] }}
    >
      <Typography variant={variant} weight="bold" tone="on-category" isNotation hasFixedSpace>
        {element.symbol}
      </Typography>
    </View>
  );
}

export default memo(ElementTile);
