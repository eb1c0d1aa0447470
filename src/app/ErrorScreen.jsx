import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import ActionButton from '../shared/components/ActionButton';
import Mascot from '../shared/components/mascot/Mascot';
import Typography from '../shared/components/Typography';

export default function ErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      className="bg-background"
      contentContainerClassName="grow items-center justify-center gap-2 px-margin py-16"
    >
      <Mascot height={168} mood="worried" fillLevel={0} category="alkali-metal" />
      <Typography role="heading" variant="title" isCentered className="mt-2">
        {t('error.title')}
      </Typography>
      <Typography tone="muted" isCentered>
        {t('error.message')}
      </Typography>
      <ActionButton
        label={t('error.retry')}
        onPress={resetErrorBoundary}
        className="mt-4 self-stretch"
      />
    </ScrollView>
  );
}
