import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Panel from '../../../shared/components/Panel';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';

function listNoteKeys(element) {
  return [
    element.atomicMass.startsWith('[') && 'card.note.bracketedMass',
    element.group === null && 'card.note.noGroup',
    element.isElectronConfigPredicted && 'card.note.predictedConfig',
    element.isCategoryPredicted && 'card.note.predictedCategory',
  ].filter(Boolean);
}

// The mass stays a string, because its trailing zeros and brackets are significant.
function formatAtomicMass(atomicMass, formatTag) {
  const usesDecimalComma = (0.5).toLocaleString(formatTag).includes(',');
  return usesDecimalComma ? atomicMass.replace('.', ',') : atomicMass;
}

function Fact({ label, value }) {
  return (
    <View accessible className="shrink grow items-start">
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
      <Typography weight="semibold" isNotation>
        {value}
      </Typography>
    </View>
  );
}

export default function ElementFacts({ element }) {
  const { t } = useTranslation();
  const { formatTag } = useLocale();
  const noteKeys = listNoteKeys(element);

  return (
    <Panel className="gap-2.5 px-4 py-3.5">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Fact
          label={t('card.atomicMass')}
          value={formatAtomicMass(element.atomicMass, formatTag)}
        />
        <Fact label={t('card.group')} value={element.group ?? '–'} />
        <Fact label={t('card.period')} value={element.period} />
      </View>
      <Fact label={t('card.electronConfig')} value={element.electronConfig} />
      {noteKeys.length > 0 && (
        <View className="gap-1 border-t border-border pt-2.5">
          {noteKeys.map((noteKey) => (
            <Typography key={noteKey} variant="caption" weight="regular" tone="muted">
              {t(noteKey)}
            </Typography>
          ))}
        </View>
      )}
    </Panel>
  );
}
