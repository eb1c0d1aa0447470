import Database from 'lucide-static/icons/database.svg';
import Languages from 'lucide-static/icons/languages.svg';
import LayoutGrid from 'lucide-static/icons/layout-grid.svg';
import PenLine from 'lucide-static/icons/pen-line.svg';
import Type from 'lucide-static/icons/type.svg';
import { useTranslation } from 'react-i18next';
import IconHeading from '../../../shared/components/IconHeading';
import Panel from '../../../shared/components/Panel';
import StackLayout from '../../../shared/components/StackLayout';
import Typography from '../../../shared/components/Typography';

const SECTION_ICONS = {
  data: Database,
  writing: PenLine,
  conventions: LayoutGrid,
  translation: Languages,
  credits: Type,
};

export default function SourcesScreen() {
  const { t } = useTranslation();

  return (
    <StackLayout title={t('sources.title')}>
      {Object.entries(SECTION_ICONS).map(([section, icon]) => (
        <Panel key={section} className="gap-1.5 p-4">
          <IconHeading icon={icon} iconTone="accent" title={t(`sources.${section}.title`)} />
          <Typography>{t(`sources.${section}.text`)}</Typography>
        </Panel>
      ))}
    </StackLayout>
  );
}
