import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Panel from '../../../shared/components/Panel';
import Typography from '../../../shared/components/Typography';

export default function OptionGroup({ title, note, children }) {
  return (
    <View className="gap-2">
      <Typography role="heading" variant="caption" tone="muted">
        {title}
      </Typography>
      <Panel className="px-4">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {note && (
        <Typography variant="caption" tone="muted">
          {note}
        </Typography>
      )}
    </View>
  );
}
