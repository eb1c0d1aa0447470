import BookOpen from 'lucide-static/icons/book-open.svg';
import Compass from 'lucide-static/icons/compass.svg';
import Hammer from 'lucide-static/icons/hammer.svg';
import Lightbulb from 'lucide-static/icons/lightbulb.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Deferred from '../../../shared/components/Deferred';
import IconHeading from '../../../shared/components/IconHeading';
import Typography from '../../../shared/components/Typography';
import ElementFacts from './ElementFacts';
import ElementHero from './ElementHero';

const SECTION_ICONS = { discovery: Compass, nameOrigin: BookOpen, uses: Hammer, trivia: Lightbulb };

export default function ElementCard({ element, badge }) {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <ElementHero element={element} badge={badge} />
      <ElementFacts element={element} />
      <Deferred>
        {Object.entries(SECTION_ICONS).map(([section, icon]) => (
          <View key={section} className="mt-2 gap-1">
            <IconHeading icon={icon} iconTone="accent" title={t(`card.${section}`)} />
            <Typography>{t(`elements:${element.symbol}.${section}`)}</Typography>
          </View>
        ))}
      </Deferred>
    </View>
  );
}
