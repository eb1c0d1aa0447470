import BookOpen from 'lucide-static/icons/book-open.svg';
import Info from 'lucide-static/icons/info.svg';
import Scale from 'lucide-static/icons/scale.svg';
import Trash from 'lucide-static/icons/trash-2.svg';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useProgress } from '../../../progress/stores/progressContext';
import Mascot from '../../../shared/components/mascot/Mascot';
import Typography from '../../../shared/components/Typography';
import { useServices } from '../../../shared/lib/servicesContext';
import { showDialog } from '../../../shared/stores/dialogStore';
import { showToast } from '../../../shared/stores/toastStore';
import OptionGroup from '../components/OptionGroup';
import OptionRow from '../components/OptionRow';
import ReminderOptions from '../components/ReminderOptions';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const resetProgress = useProgress((state) => state.resetProgress);

  function confirmReset() {
    showDialog({
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage'),
      confirmLabel: t('settings.resetConfirm'),
      onConfirm() {
        resetProgress();
        showToast({ title: t('settings.resetDone') });
      },
    });
  }

  return (
    <ScrollView contentContainerClassName="gap-5 px-margin pb-6 pt-1">
      <View className="-mb-4 flex-row items-center">
        <Typography role="heading" variant="title" className="flex-1">
          {t('tabs.settings')}
        </Typography>
        <Mascot height={68} />
      </View>
      <ReminderOptions />
      <OptionGroup title={t('settings.aboutHeading')}>
        <OptionRow
          icon={Scale}
          label={t('guide.title')}
          hasChevron
          onPress={() => navigation.navigate('Guide')}
          testID="open-guide"
        />
        <OptionRow
          icon={BookOpen}
          label={t('sources.title')}
          hasChevron
          onPress={() => navigation.navigate('Sources')}
          testID="open-sources"
        />
        <OptionRow icon={Info} label={t('settings.version')} value={appVersion} />
      </OptionGroup>
      <OptionGroup title={t('settings.recordsHeading')} note={t('settings.recordsNote')}>
        <OptionRow
          icon={Trash}
          label={t('settings.reset')}
          tone="danger"
          onPress={confirmReset}
          testID="reset-records"
        />
      </OptionGroup>
    </ScrollView>
  );
}
