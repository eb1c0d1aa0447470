import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';

export default function GuideTip() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Guide')}
      className="min-h-11 flex-row items-center gap-1 rounded-button border border-border bg-surface py-2 pe-2 ps-3.5 active:opacity-60"
    >
      <Typography variant="detail" weight="semibold" tone="accent" className="flex-1">
        {t('reaction.guideTip')}
      </Typography>
      <Icon source={ChevronRight} size={18} tone="accent" isDirectional />
    </Pressable>
  );
}
