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

function CardSection({ symbol, name, icon }) {
  const { t } = useTranslation();

  return (
    <View className="mt-2 gap-1">
      <IconHeading icon={icon} iconTone="accent" title={t(`card.${name}`)} />
      <Typography>{t(`elements:${symbol}.${name}`)}</Typography>
    </View>
  );
}

export default function ElementCard({ element, badge }) {
  const { symbol } = element;

  return (
    <View className="gap-3">
      <ElementHero element={element} badge={badge} />
      <ElementFacts element={element} />
      <CardSection symbol={symbol} name="discovery" icon={Compass} />
      <Deferred>
        <CardSection symbol={symbol} name="nameOrigin" icon={BookOpen} />
        <CardSection symbol={symbol} name="uses" icon={Hammer} />
        <CardSection symbol={symbol} name="trivia" icon={Lightbulb} />
      </Deferred>
    </View>
  );
}
